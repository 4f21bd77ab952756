import { runOnce } from 'graphile-worker';
import type { ServerContext } from '../../server/src/context';
import { createRunnerOptions } from '../../server/src/jobs/createRunnerOptions';
import type { Job, JobHandler } from '../../server/src/jobs/job';

interface RunJobsOptions {
  /** First makes every queued job due, delayed jobs and retries included. */
  includeDelayed?: boolean;
  /** Leaves a failed job queued for its retry instead of rejecting with its error. */
  allowErrors?: boolean;
}

export interface JobRunner {
  /** Runs due jobs one at a time, and the due jobs that they enqueue, until none is left. */
  runJobs(options?: RunJobsOptions): Promise<void>;
  /** Calls one job's handler directly, such as a scheduled job with the payload `{}`. */
  runJob<Payload>(job: Job<Payload>, payload: Payload): Promise<void>;
}

export function createJobRunner(
  context: ServerContext,
  handlers: JobHandler[],
): JobRunner {
  return {
    async runJobs({ includeDelayed = false, allowErrors = false } = {}) {
      if (includeDelayed) {
        await context.pool.query(
          `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
           from graphile_worker.jobs where run_at > now()`,
        );
      }
      const errors: unknown[] = [];
      const recordingHandlers = handlers.map<JobHandler>(handler => ({
        job: handler.job,
        run: (jobContext, payload) =>
          handler.run(jobContext, payload).catch(error => {
            errors.push(error);
            throw error;
          }),
      }));
      await runOnce(createRunnerOptions(context, recordingHandlers));
      if (errors.length > 0 && !allowErrors) {
        throw errors[0];
      }
    },
    async runJob(job, payload) {
      const handler = handlers.find(
        candidate => candidate.job.name === job.name,
      );
      if (!handler) {
        throw new Error(`No feature handles the job "${job.name}"`);
      }
      await handler.run(context, payload);
    },
  };
}
