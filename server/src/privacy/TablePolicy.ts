import type { Kysely, UpdateObject } from 'kysely';
import type { Database } from '../database/tables';

/** What becomes of one holder's rows in a table. */
export interface TablePolicy<Schema, Table extends keyof Schema> {
  /** The column that holds the holder's id. Defaults to `profileId`. */
  ownerColumn?: keyof Schema[Table] & string;
  /** The columns in the holder's export. With `id` among them, rows are read in pages. */
  exported?: (keyof Schema[Table] & string)[];
  /** The `exported` columns also go into the sealed identity record. */
  isSealed?: true;
  /** Runs again whenever money reaches an erased holder, so it must be idempotent. */
  erasure:
    | 'delete'
    | 'keep'
    | { blank: UpdateObject<Schema, Table> }
    | ((database: Database, profileId: string) => Promise<void>);
}

/** For code that handles every table alike. */
export type UntypedSchema = Record<string, Record<string, unknown>>;
export type UntypedPolicy = TablePolicy<UntypedSchema, string>;

export function toUntypedDatabase(database: Database): Kysely<UntypedSchema> {
  return database as unknown as Kysely<UntypedSchema>;
}
