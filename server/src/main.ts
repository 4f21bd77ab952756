import { destination } from 'pino';
import { systemClock } from './clock';
import { createLogger } from './logger';
import { parseProductionSettings } from './productionSettings';
import { createRails } from './rails/createRails';
import { startServer } from './startServer';

const STOP_TIMEOUT_MS = 25_000;
const LOG_BUFFERING = { sync: false, minLength: 4096, periodicFlush: 1000 };

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

function exitWithError(error: NodeJS.ErrnoException): never {
  // A refused connection is an AggregateError with a code and no message.
  console.error(`Orilla stopped: ${error.message || error.code}`);
  process.exit(1);
}

async function runServer(): Promise<void> {
  const settings = parseProductionSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL, destination(LOG_BUFFERING));
  const server = await startServer({
    settings,
    createRails,
    clock: systemClock,
    logger,
  });
  logger.info({ role: settings.PROCESS_ROLE, port: settings.PORT }, 'Started');

  logger.info({ signal: await waitForStopSignal() }, 'Stopping');
  setTimeout(
    exitWithError,
    STOP_TIMEOUT_MS,
    new Error(`Graceful stop exceeded ${STOP_TIMEOUT_MS} ms`),
  ).unref();
  await server.stop();
}

runServer().catch(exitWithError);
