import { parseCronItems, run, type CronItem } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Feature } from '../Feature';
import { FEATURES } from '../features';
import { createRunnerOptions } from './createRunnerOptions';
import type { JobHandler } from './job';

export interface Worker {
  stop(): Promise<void>;
}

function toCronItems({ job }: JobHandler): CronItem[] {
  if (!job.schedule) {
    return [];
  }
  // The key keeps runs from piling up while the job is failing.
  const options = { backfillPeriod: 0, jobKey: `schedule:${job.name}` };
  return [{ task: job.name, match: job.schedule, options }];
}

export async function startWorker(
  context: ServerContext,
  features: Feature[] = FEATURES,
): Promise<Worker> {
  const handlers = features.flatMap(feature => feature.jobHandlers ?? []);
  return run({
    ...createRunnerOptions(context, handlers),
    concurrency: context.settings.WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(handlers.flatMap(toCronItems)),
  });
}
