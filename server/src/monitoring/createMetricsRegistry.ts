import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import type { ServerContext } from '../context';
import { ATTENTION_COUNTERS } from '../overview/attentionCounters';
import { requestDuration } from './requestDuration';

interface GaugeDefinition {
  name: string;
  help: string;
  labelNames?: string[];
  update(gauge: Gauge, context: ServerContext): Promise<void>;
}

const GAUGES: GaugeDefinition[] = [
  {
    name: 'orilla_database_connections',
    help: 'Open and idle pool connections, and requests that wait for one',
    labelNames: ['state'],
    async update(gauge, { pool }) {
      gauge.set({ state: 'open' }, pool.totalCount);
      gauge.set({ state: 'idle' }, pool.idleCount);
      gauge.set({ state: 'waiting' }, pool.waitingCount);
    },
  },
  {
    name: 'orilla_job_delay_seconds',
    help: 'How long the oldest due job has waited for a worker',
    async update(gauge, { database }) {
      const { rows } = await sql<{ seconds: number | null }>`
        select extract(epoch from now() - min(run_at))::float as seconds
        from graphile_worker.jobs
        where run_at < now() and locked_at is null and attempts < max_attempts`.execute(
        database,
      );
      gauge.set(rows[0]?.seconds ?? 0);
    },
  },
  {
    name: 'orilla_failed_jobs',
    help: 'Jobs whose last attempt failed',
    async update(gauge, { database }) {
      const { rows } = await sql<{ count: number }>`
        select count(*)::int from graphile_worker.jobs where last_error is not null`.execute(
        database,
      );
      gauge.set(rows[0]?.count ?? 0);
    },
  },
  {
    name: 'orilla_attention_items',
    help: 'Items that wait for staff, as counted on the front page of the console',
    labelNames: ['kind'],
    async update(gauge, context) {
      for (const [kind, countItems] of Object.entries(ATTENTION_COUNTERS)) {
        gauge.set({ kind }, await countItems(context));
      }
    },
  },
];

export function createMetricsRegistry(context: ServerContext): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(requestDuration);
  for (const { update, ...definition } of GAUGES) {
    registry.registerMetric(
      new Gauge({
        ...definition,
        registers: [],
        collect() {
          return update(this, context);
        },
      }),
    );
  }
  return registry;
}
