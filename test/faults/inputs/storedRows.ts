import type { Pool } from 'pg';

export interface StoredId {
  table: string;
  id: string;
  profileId: string | null;
}

const TABLES_BY_NOUN = {
  holders: 'profiles',
  devices: 'sessions',
  maintenance: 'restrictions',
};
const STEM_LENGTH = 5;

async function listTables(pool: Pool, column: string): Promise<string[]> {
  const { rows } = await pool.query(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = $1 and data_type = 'uuid'
     order by 1`,
    [column],
  );
  return rows.map(row => row.table_name);
}

/** Reads whatever tables the migrations define, so a new feature needs no entry here. */
export async function createRowReader(pool: Pool) {
  const idQuery = (await listTables(pool, 'id'))
    .map(
      table => `(
        select '${table}' as table, id, to_jsonb(t) ->> '${table === 'profiles' ? 'id' : 'profile_id'}' as "profileId"
        from ${table} t order by id limit 12)`,
    )
    .join(' union all ');
  const ownedRowQuery = (await listTables(pool, 'profile_id'))
    .map(table => `select t::text as row from ${table} t where profile_id = $1`)
    .join(' union all ');

  return {
    listIds: async () => (await pool.query<StoredId>(idQuery)).rows,
    listOwnedRows: async (profileId: string) =>
      (await pool.query(`${ownedRowQuery} order by 1`, [profileId])).rows,
  };
}

/** Selects the ids of the tables named by a field (`fundingWalletId`) or by a path (`/cards/:id`). */
export function filterIds(ids: StoredId[], path: string, name: string) {
  const noun =
    name === 'id'
      ? /(\w+)\/:id/.exec(path)?.[1]
      : /([A-Z]?[a-z]+)Ids?$/.exec(name)?.[1].toLowerCase();
  const stem = (TABLES_BY_NOUN[noun] ?? noun)?.slice(0, STEM_LENGTH);
  const namedIds = ids.filter(({ table }) => table.includes(stem));
  return (namedIds.length > 0 ? namedIds : ids).map(({ id }) => id);
}
