import type { ServerContext } from './context';
import { connectDatabase } from './database/connectDatabase';
import { createLivePublisher } from './live/createLivePublisher';

export type ServerDependencies = Pick<
  ServerContext,
  'settings' | 'rails' | 'clock' | 'logger'
>;

export function createContext(dependencies: ServerDependencies): ServerContext {
  const { settings, logger } = dependencies;
  const { database, pool } = connectDatabase(
    {
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
    },
    logger,
  );
  return {
    ...dependencies,
    database,
    pool,
    live: createLivePublisher(pool, logger),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.live.flush();
  await context.pool.end();
}
