import {
  sql,
  type OrderByDirection,
  type SelectQueryBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';

/**
 * Keeps the rows in which `column` equals `value`, if that is defined, and sorts by `column` first.
 * Unlike `=`, `any` keeps the column in the sort order, which only an index that starts with it
 * provides. For a common value the planner would otherwise filter the whole primary key.
 */
export function filterInIndexOrder<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  column: StringReference<Schema, Table>,
  value: string | undefined,
  direction: OrderByDirection = 'desc',
): SelectQueryBuilder<Schema, Table, Row> {
  if (value === undefined) {
    return query;
  }
  return query
    .where(sql<SqlBool>`${sql.ref(column)} = any (${[value]})`)
    .orderBy(sql.ref(column), direction);
}
