import { syncCatalogueIfStale } from '../server/src/billers/syncCatalogue';
import { systemClock, type Clock } from '../server/src/clock';
import type { ServerContext } from '../server/src/context';
import { createLogger } from '../server/src/logger';
import { startServer } from '../server/src/startServer';
import { createDevSettings, type Environment } from './createDevSettings';
import { findFreePorts } from './findFreePorts';
import { getUrls, type Ports, type Urls } from './ports';
import { startSandbox } from './sandbox/startSandbox';

export interface StackOptions {
  /** Server settings; `DATABASE_URL` must name an existing database. */
  environment: Environment;
  /** Free ports by default. */
  ports?: Ports;
  clock?: Clock;
  /** The built sandbox page. Without it the sandbox only answers its calls. */
  pageDirectory?: string;
}

export interface Stack {
  ports: Ports;
  urls: Urls;
  context: ServerContext;
  stop(): Promise<void>;
}

/** Starts the real server, with the sandbox as its outside world. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { environment, clock = systemClock, pageDirectory } = options;
  const ports = options.ports ?? (await findFreePorts());
  const settings = createDevSettings(ports, environment);
  const logger = createLogger(settings.LOG_LEVEL);
  const dependencies = { settings, clock, logger };

  const sandbox = await startSandbox(dependencies, { ports, pageDirectory });
  const server = await startServer({
    ...dependencies,
    createRails: () => sandbox.rails,
  });
  const sandboxWorker = await sandbox.startWorker();
  // The scheduled sync could be five minutes away.
  await syncCatalogueIfStale(server.context);
  return {
    ports,
    urls: getUrls(ports),
    context: server.context,
    async stop() {
      await sandboxWorker.stop();
      await server.stop();
      await sandbox.stop();
    },
  };
}
