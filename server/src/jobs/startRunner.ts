import { EventEmitter } from 'node:events';
import {
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { createRunnerOptions } from './createRunnerOptions';
import type { JobHandler } from './job';
import { listLongLockedJobIds, recordHeartbeat } from './recordHeartbeat';

const HEARTBEAT_INTERVAL_MS = 5000;

function toCronItems({ job }: JobHandler): CronItem[] {
  if (!job.schedule) {
    return [];
  }
  // The key keeps runs from piling up while the job is failing.
  const options = { backfillPeriod: 0, jobKey: `schedule:${job.name}` };
  return [{ task: job.name, match: job.schedule, options }];
}

/**
 * A job whose fetch reply was lost is locked by a live pool that never runs it. Locks are released
 * by pool, so that pool has to end.
 */
async function checkWorkerPool(
  { database }: ServerContext,
  workerPool: WorkerPool,
  runningJobIds: Set<string>,
): Promise<void> {
  await recordHeartbeat(database, workerPool.id);
  const lockedJobIds = await listLongLockedJobIds(database, workerPool.id);
  if (lockedJobIds.some(id => !runningJobIds.has(id))) {
    await workerPool.gracefulShutdown('A fetched job was lost');
  }
}

/** Starts one worker pool, whose heartbeat lasts as long as it does. */
export function startRunner(
  context: ServerContext,
  handlers: JobHandler[],
): Promise<Runner> {
  const runningJobIds = new Set<string>();
  const events: WorkerEvents = new EventEmitter();
  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));
  events.once('pool:create', ({ workerPool }) => {
    const timer = setInterval(() => {
      checkWorkerPool(context, workerPool, runningJobIds).catch(error =>
        context.logger.error(error, 'Failed to record the worker heartbeat'),
      );
    }, HEARTBEAT_INTERVAL_MS);
    const stopHeartbeat = (): void => clearInterval(timer);
    workerPool.then(stopHeartbeat, stopHeartbeat);
  });
  return run({
    ...createRunnerOptions(context, handlers),
    events,
    concurrency: context.settings.WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(handlers.flatMap(toCronItems)),
  });
}
