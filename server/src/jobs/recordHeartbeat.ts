import { sql } from 'kysely';
import type { Database } from '../database/tables';

const HEARTBEAT_TIMEOUT_SECONDS = 30;

/**
 * Marks this worker pool as alive, and releases the jobs of pools that no longer are.
 * graphile-worker alone leaves a killed process's jobs locked for four hours.
 */
export async function recordHeartbeat(
  database: Database,
  poolId: string,
): Promise<void> {
  const cutoff = sql`now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})`;
  await sql`
    insert into worker_heartbeats (pool_id, seen_at) values (${poolId}, now())
    on conflict (pool_id) do update set seen_at = excluded.seen_at`.execute(
    database,
  );
  await sql`delete from worker_heartbeats where seen_at < ${cutoff}`.execute(
    database,
  );
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${cutoff} and locked_by not in (select pool_id from worker_heartbeats)
    having count(*) > 0`.execute(database);
}
