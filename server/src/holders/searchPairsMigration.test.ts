import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { MIGRATIONS_DIRECTORY } from '../database/migrateDatabase';

const server = await createMoneyTestServer();
const { pool } = server.context;

async function listTerms() {
  const { rows } = await pool.query(
    'select * from holder_search_terms order by paired_initial, term, profile_id',
  );
  return rows;
}

test('the migration gives existing holders the rows that new ones get', async () => {
  await server.createHolder({ fullName: 'María Marta D’Ejemplo Øst' });
  await server.createHolder({ fullName: 'Ana' });
  const expected = await listTerms();
  await pool.query(
    `delete from holder_search_terms where paired_initial <> '';
     alter table holder_search_terms drop column paired_initial, add primary key (term, profile_id)`,
  );

  await pool.query(
    await readFile(
      path.join(MIGRATIONS_DIRECTORY, '0191_holder_search_pairs.sql'),
      'utf8',
    ),
  );

  expect(await listTerms()).toEqual(expected);
});
