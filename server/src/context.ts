import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database/tables';
import type { LivePublisher } from './live/LivePublisher';
import type { Rails } from './rails/Rails';
import type { Settings } from './settings';

/** Everything that an entry point hands to the server's features. */
export interface ServerContext {
  settings: Settings;
  database: Database;
  /** The pool behind `database`, for prepared statements. */
  pool: Pool;
  clock: Clock;
  rails: Rails;
  live: LivePublisher;
  logger: Logger;
}
