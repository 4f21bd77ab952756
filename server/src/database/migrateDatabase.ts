import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { resolveServerPath } from '../paths';
import type { DatabaseConnection } from './connectDatabase';

export const MIGRATIONS_DIRECTORY = resolveServerPath('migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(
      path.join(MIGRATIONS_DIRECTORY, fileName),
      'utf8',
    );
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

export async function migrateDatabase({
  database,
  pool,
}: DatabaseConnection): Promise<void> {
  await runMigrations({ pgPool: pool });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations },
    // Each feature numbers its migrations within its own range.
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
