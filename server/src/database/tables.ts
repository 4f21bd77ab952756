import type { Kysely } from 'kysely';

/** Each feature adds its tables to this interface by module augmentation in its `tables.ts`. */
export interface Tables {}

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;
