import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import {
  closeContext,
  createContext,
  type ServerDependencies,
} from './createContext';
import { migrateDatabase } from './database/migrateDatabase';
import { buildApi } from './http/buildApi';
import { startWorker, type Worker } from './jobs/startWorker';
import { buildMonitoringApi } from './monitoring/buildMonitoringApi';
import { detectRestore } from './restore/detectRestore';

export interface RunningServer {
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** Migrates the database, then starts the API, the worker or both, as `PROCESS_ROLE` says. */
export async function startServer(
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const context = createContext(dependencies);
  const { PROCESS_ROLE, HOST, PORT, MONITORING_HOST, MONITORING_PORT } =
    context.settings;
  let api: FastifyInstance | undefined;
  let worker: Worker | undefined;
  let isRunning = false;
  let monitoringApi: FastifyInstance | undefined;

  async function stop(): Promise<void> {
    isRunning = false;
    await Promise.all([api?.close(), worker?.stop()]);
    await monitoringApi?.close();
    await closeContext(context);
  }

  try {
    if (MONITORING_PORT) {
      monitoringApi = buildMonitoringApi(context, () => isRunning);
      await monitoringApi.listen({
        host: MONITORING_HOST,
        port: MONITORING_PORT,
      });
    }
    await migrateDatabase(context);
    await detectRestore(context);
    if (PROCESS_ROLE !== 'worker') {
      api = await buildApi(context);
      await api.listen({ host: HOST, port: PORT });
    }
    if (PROCESS_ROLE !== 'api') {
      worker = await startWorker(context);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  isRunning = true;
  return { context, stop };
}
