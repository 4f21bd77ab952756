import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Pool } from 'pg';

const SCHEMA_DIRECTORY = path.join(import.meta.dirname, 'schema');

/** Runs every file in `schema/` at each start, so their statements must be repeatable. */
export async function createSandboxSchema(pool: Pool): Promise<void> {
  await pool.query('create schema if not exists sandbox');
  for (const fileName of await readdir(SCHEMA_DIRECTORY)) {
    await pool.query(
      await readFile(path.join(SCHEMA_DIRECTORY, fileName), 'utf8'),
    );
  }
}
