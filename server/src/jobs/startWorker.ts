import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context';
import type { Feature } from '../Feature';
import { FEATURES } from '../features';
import { startRunner } from './startRunner';

export interface Worker {
  stop(): Promise<void>;
}

const RESTART_DELAY_MS = 1000;

/** A runner ends for good when it cannot record a job's result, so each one that ends is replaced. */
export async function startWorker(
  context: ServerContext,
  features: Feature[] = FEATURES,
): Promise<Worker> {
  const { logger } = context;
  const handlers = features.flatMap(feature => feature.jobHandlers ?? []);
  let runner = await startRunner(context, handlers);
  let isStopping = false;

  // `stop` rejects for a runner that has already ended.
  const stopRunner = (): Promise<unknown> =>
    Promise.allSettled([runner.stop()]);

  async function replaceEndedRunners(): Promise<void> {
    await runner.promise;
    while (!isStopping) {
      logger.warn('Restarting the job runner');
      await sleep(RESTART_DELAY_MS);
      try {
        runner = await startRunner(context, handlers);
        await (isStopping ? stopRunner() : runner.promise);
      } catch (error) {
        logger.error(error, 'Failed to restart the job runner');
      }
    }
  }

  const supervision = replaceEndedRunners();
  return {
    async stop() {
      isStopping = true;
      await Promise.all([stopRunner(), supervision]);
    },
  };
}
