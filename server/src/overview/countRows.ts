import { MAX_ATTENTION_COUNT } from '@orilla/contract/staff/overview';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/tables';

/** Counts the rows that `query` matches, up to `MAX_ATTENTION_COUNT`. */
export async function countRows<Schema, Table extends keyof Schema, Row>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, Row>,
): Promise<number> {
  const { rowCount } = await database
    .selectFrom(sql`${query.limit(MAX_ATTENTION_COUNT)}`.as('matches'))
    .select(sql<number>`count(*)::int`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}
