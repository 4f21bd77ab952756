import { Logger, type RunnerOptions } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { JobHandler } from './job';

const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

export function createRunnerOptions(
  context: ServerContext,
  handlers: JobHandler[],
): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    // The metadata argument holds job payloads, so it is not logged.
    logger: new Logger(
      () => (level, message) => context.logger[LOG_LEVELS[level]](message),
    ),
    taskList: Object.fromEntries(
      handlers.map(handler => [
        handler.job.name,
        (payload: unknown) => handler.run(context, payload),
      ]),
    ),
    // An unbatched result is not awaited on stop, and a connection error in it ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
