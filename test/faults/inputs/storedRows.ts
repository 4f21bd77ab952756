import type { Pool } from 'pg';
import { validate as isUuid } from 'uuid';

/** Matches the ids, e-mail addresses and phone numbers of test holders. */
const IDENTIFIER_PATTERN = /[\da-f]{8}-[\da-f-]{27}(@example\.com)?|\+\d{11}/g;
/** A payer learns the id of a username by looking it up. */
const SHARED_TABLES = ['usernames'];

async function listTables(pool: Pool, column: string): Promise<string[]> {
  const { rows } = await pool.query(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = $1 and data_type = 'uuid'
     order by 1`,
    [column],
  );
  return rows.map(row => row.table_name);
}

export function findIdentifiers(text: string): string[] {
  return text.match(IDENTIFIER_PATTERN) ?? [];
}

/** Reads whatever tables the migrations define, so a new feature needs no entry here. */
export async function createRowReader(pool: Pool) {
  const tablesWithId = await listTables(pool, 'id');
  const ownedTables = await listTables(pool, 'profile_id');
  const privateTables = ownedTables.filter(
    table => tablesWithId.includes(table) && !SHARED_TABLES.includes(table),
  );

  async function selectUnion(
    name: string,
    selects: string[],
    values = [],
  ): Promise<string[]> {
    const text = `(${selects.join(') union all (')})`;
    const { rows } = await pool.query({ name, text, values, rowMode: 'array' });
    return rows.flat();
  }

  return {
    listNewestIds: () =>
      selectUnion(
        'newest_ids',
        tablesWithId.map(
          table => `select id from ${table} order by id desc limit 1`,
        ),
      ),

    listOwnedRows: async (profileId: string) =>
      (
        await selectUnion(
          'owned_rows',
          [
            'select t::text from profiles t where id = $1',
            ...ownedTables.map(
              table => `select t::text from ${table} t where profile_id = $1`,
            ),
          ],
          [profileId],
        )
      ).sort(),

    /** Returns those of `identifiers` that belong to another holder than `profileId`. */
    filterForeignIdentifiers: (identifiers: string[], profileId: string) =>
      selectUnion(
        'foreign_identifiers',
        [
          'select id::text from profiles where id <> $1 and id = any($2)',
          'select email from profiles where id <> $1 and email = any($3)',
          'select phone from profiles where id <> $1 and phone = any($3)',
          ...privateTables.map(
            table =>
              `select '${table} ' || id from ${table} where profile_id <> $1 and id = any($2)`,
          ),
        ],
        [profileId, identifiers.filter(isUuid), identifiers],
      ),
  };
}
