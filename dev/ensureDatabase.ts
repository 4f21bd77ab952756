import pg from 'pg';
import { addDefaultUser } from '../server/src/database/connectDatabase';

const UNKNOWN_DATABASE_CODE = '3D000';

async function runStatement(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: addDefaultUser(url.href),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  try {
    await runStatement(url, 'select');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    const name = pg.escapeIdentifier(decodeURI(url.pathname.slice(1)));
    url.pathname = 'postgres';
    await runStatement(
      url,
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}
