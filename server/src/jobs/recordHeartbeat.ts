import { sql } from 'kysely';
import type { Database } from '../database/tables';

const HEARTBEAT_TIMEOUT_SECONDS = 30;
const CUTOFF = sql`now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})`;

/**
 * Marks this worker pool as alive, and releases the jobs of pools that no longer are.
 * graphile-worker alone leaves a killed process's jobs locked for four hours.
 */
export async function recordHeartbeat(
  database: Database,
  poolId: string,
): Promise<void> {
  await sql`
    insert into worker_heartbeats (pool_id, seen_at) values (${poolId}, now())
    on conflict (pool_id) do update set seen_at = excluded.seen_at`.execute(
    database,
  );
  await sql`delete from worker_heartbeats where seen_at < ${CUTOFF}`.execute(
    database,
  );
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${CUTOFF} and locked_by not in (select pool_id from worker_heartbeats)
    having count(*) > 0`.execute(database);
}

/** The jobs that the pool has held for longer than the heartbeat timeout. */
export async function listLongLockedJobIds(
  database: Database,
  poolId: string,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from graphile_worker.jobs
    where locked_by = ${poolId} and locked_at < ${CUTOFF}`.execute(database);
  return rows.map(row => row.id);
}
