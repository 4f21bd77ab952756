import type { ServerContext } from './context';
import { connectDatabase } from './database/connectDatabase';
import { createLivePublisher } from './live/createLivePublisher';
import type { Rails } from './rails/Rails';

/** What a rail is built from. A rail that batches or signs payments keeps its state in `database`. */
export type RailDependencies = Pick<
  ServerContext,
  'settings' | 'clock' | 'logger' | 'database'
>;

export interface ServerDependencies extends Omit<RailDependencies, 'database'> {
  createRails(dependencies: RailDependencies): Rails;
}

export function createContext({
  createRails,
  ...dependencies
}: ServerDependencies): ServerContext {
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
    rails: createRails({ ...dependencies, database }),
    live: createLivePublisher(pool, logger),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.live.flush();
  await context.pool.end();
}
