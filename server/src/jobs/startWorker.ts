import { EventEmitter } from 'node:events';
import {
  parseCronItems,
  run,
  type CronItem,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Feature } from '../Feature';
import { FEATURES } from '../features';
import { createRunnerOptions } from './createRunnerOptions';
import type { JobHandler } from './job';
import { recordHeartbeat } from './recordHeartbeat';

export interface Worker {
  stop(): Promise<void>;
}

const HEARTBEAT_INTERVAL_MS = 5000;

function toCronItems({ job }: JobHandler): CronItem[] {
  if (!job.schedule) {
    return [];
  }
  // The key keeps runs from piling up while the job is failing.
  const options = { backfillPeriod: 0, jobKey: `schedule:${job.name}` };
  return [{ task: job.name, match: job.schedule, options }];
}

function startHeartbeat(
  { database, logger }: ServerContext,
  workerPool: WorkerPool,
): void {
  const timer = setInterval(() => {
    recordHeartbeat(database, workerPool.id).catch(error =>
      logger.error(error, 'Failed to record the worker heartbeat'),
    );
  }, HEARTBEAT_INTERVAL_MS);
  const stopHeartbeat = (): void => clearInterval(timer);
  workerPool.then(stopHeartbeat, stopHeartbeat);
}

export async function startWorker(
  context: ServerContext,
  features: Feature[] = FEATURES,
): Promise<Worker> {
  const handlers = features.flatMap(feature => feature.jobHandlers ?? []);
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) =>
    startHeartbeat(context, workerPool),
  );
  return run({
    ...createRunnerOptions(context, handlers),
    events,
    concurrency: context.settings.WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(handlers.flatMap(toCronItems)),
  });
}
