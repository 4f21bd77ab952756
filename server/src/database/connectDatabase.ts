import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, Tables } from './tables';

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

// The default parser turns a calendar date into local midnight, which shifts it between time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

export function connectDatabase(
  config: pg.PoolConfig,
  logger: Logger,
): DatabaseConnection {
  const pool = new pg.Pool(config);
  const logError = (error: Error): void =>
    logger.error(error, 'PostgreSQL connection failed');
  // The pool only listens to idle clients; an unhandled error on a busy one would end the process.
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}
