import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 30_000;
/** A new connection has no cached catalog or plans, so one is kept through a pause in traffic. */
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
/** A process that freezes or loses its network would keep its holders locked for hours. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

// The default parser turns a calendar date into local midnight, which shifts it between time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

/** Defaults the user to the operating system's, as libpq does. pg only reads `$USER`. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url.href;
}

export function connectDatabase(
  config: pg.PoolConfig & { connectionString: string },
  logger: Logger,
): DatabaseConnection {
  const pool = new pg.Pool({
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    ...config,
    connectionString: addDefaultUser(config.connectionString),
  });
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
