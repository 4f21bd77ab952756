import {
  closeContext,
  createContext,
  type ServerDependencies,
} from '../../server/src/createContext';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { buildApi } from '../../server/src/http/buildApi';
import { startWorker, type Worker } from '../../server/src/jobs/startWorker';
import { createSmtpMailRail } from '../../server/src/rails/mail/createSmtpMailRail';
import type { Rails } from '../../server/src/rails/Rails';
import { getUrls, LOOPBACK_HOST, type Ports } from '../ports';
import { createSandboxRails } from './createSandboxRails';
import { createSandboxSchema } from './createSandboxSchema';
import { SANDBOX_FEATURES } from './features';
import { createInbox } from './messages/createInbox';
import { createMessagesFeature } from './messages/feature';
import { startSmtpCatcher } from './messages/startSmtpCatcher';
import { createPageFeature } from './pageFeature';
import { refreshRates } from './rates/updateRates';

export interface RunningSandbox {
  rails: Rails;
  /** Its jobs post events to the server, so the server must be listening. */
  startWorker(): Promise<Worker>;
  stop(): Promise<void>;
}

/** The sandbox is built from the server's own parts, with its own features, pool and port. */
export async function startSandbox(
  dependencies: Omit<ServerDependencies, 'createRails'>,
  { ports, pageDirectory }: { ports: Ports; pageDirectory?: string },
): Promise<RunningSandbox> {
  const inbox = createInbox(dependencies.clock);
  const smtpCatcher = await startSmtpCatcher(inbox);
  const context = createContext({
    ...dependencies,
    createRails: railDependencies => ({
      mail: createSmtpMailRail({
        url: smtpCatcher.url,
        from: 'hello@orilla.example',
      }),
      sms: inbox,
      ...createSandboxRails(railDependencies),
    }),
  });

  await migrateDatabase(context);
  await createSandboxSchema(context.pool);
  const api = await buildApi(context, [
    ...SANDBOX_FEATURES,
    createMessagesFeature(inbox),
    createPageFeature(getUrls(ports), pageDirectory),
  ]);
  await api.listen({ host: LOOPBACK_HOST, port: ports.sandbox });
  await refreshRates(context);

  return {
    rails: context.rails,
    startWorker: () => startWorker(context, SANDBOX_FEATURES),
    async stop() {
      await Promise.all([api.close(), smtpCatcher.stop()]);
      await closeContext(context);
    },
  };
}
