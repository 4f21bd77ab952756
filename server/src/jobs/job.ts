import { sql } from 'kysely';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';

export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab pattern, for a job that also runs on a schedule with the payload `{}`. */
  schedule?: string;
}

/** Jobs run at least once, so `run` must be idempotent. */
export interface JobHandler {
  job: Job;
  run(context: ServerContext, payload: unknown): Promise<void>;
}

export interface EnqueueOptions {
  delaySeconds?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Jobs in the same queue run one at a time, across all workers. */
  queueName?: string;
  /** The holder whose contacts the payload or an error may hold. Erasing them deletes the job. */
  ownerId?: string | null;
}

export function createJobHandler<Payload>(
  job: Job<Payload>,
  run: (context: ServerContext, payload: Payload) => Promise<void>,
): JobHandler {
  return {
    job,
    run: async (context, payload) =>
      run(context, job.payloadSchema.parse(payload)),
  };
}

/** Pass a transaction as `database` to commit the job together with its cause. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { delaySeconds = 0, key, queueName, ownerId }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}),
      job_key => ${key ?? null},
      queue_name => ${queueName ?? null},
      flags => ${ownerId ? [ownerId] : null}
    )`.execute(database);
}

export async function deleteOwnedJobs(
  database: Database,
  ownerId: string,
): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs where flags ? ${ownerId}`.execute(database);
}
