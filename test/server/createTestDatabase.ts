import { createHash, randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import {
  addDefaultUser,
  connectDatabase,
} from '../../server/src/database/connectDatabase';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../server/src/database/migrateDatabase';
import { createLogger } from '../../server/src/logger';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** `DATABASE_URL` only names the server and the credentials; its database is never opened. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.pathname = databaseName;
  return addDefaultUser(url.href);
}

async function withMaintenanceClient(
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

async function hashMigrations(): Promise<string> {
  const hash = createHash('sha256');
  for (const fileName of (await readdir(MIGRATIONS_DIRECTORY)).sort()) {
    hash
      .update(fileName)
      .update(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Migrates under a temporary name, so that an interrupted run leaves no partial template. */
async function buildTemplate(
  client: pg.Client,
  templateName: string,
): Promise<void> {
  const temporaryName = `${templateName}_partial`;
  await client.query(`drop database if exists ${temporaryName} with (force)`);
  await client.query(
    `create database ${temporaryName} template template0 encoding 'UTF8'`,
  );
  const connection = connectDatabase(
    { connectionString: getDatabaseUrl(temporaryName) },
    createLogger('silent'),
  );
  try {
    await migrateDatabase(connection);
  } finally {
    await connection.pool.end();
  }
  await client.query(
    `alter database ${temporaryName} rename to ${templateName}`,
  );
}

async function ensureTemplate(client: pg.Client): Promise<string> {
  const templateName = `orilla_template_${await hashMigrations()}`;
  await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
  const { rowCount } = await client.query(
    'select from pg_database where datname = $1',
    [templateName],
  );
  if (rowCount === 0) {
    await buildTemplate(client, templateName);
  }
  await client.query('select pg_advisory_unlock_all()');
  return templateName;
}

/** Clones a migrated database from a template that concurrent test runs share. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `orilla_test_${randomBytes(8).toString('hex')}`;
  await withMaintenanceClient(async client =>
    client.query(
      `create database ${name} template ${await ensureTemplate(client)}`,
    ),
  );
  return {
    url: getDatabaseUrl(name),
    drop: () =>
      withMaintenanceClient(client =>
        client.query(`drop database ${name} with (force)`),
      ),
  };
}
