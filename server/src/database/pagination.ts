import { idSchema, type Page, type PageQuery } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import type { z } from 'zod';

/** Returns the sort key that `buildPage` wrote into `cursor`. */
export function decodeCursor<Key>(
  cursor: string,
  keySchema: z.ZodType<Key>,
): Key {
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError(
      'invalid_request',
      '"cursor" is not a cursor of this list',
    );
  }
}

/** Builds a page from a query for `limit + 1` rows; the extra row shows that more follow. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  const sortKey = JSON.stringify(getSortKey(lastItem));
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}

export function mapPage<Row, Item>(
  { items, nextCursor }: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return { items: items.map(toItem), nextCursor };
}

/** Reads one page of `query` in the order of a UUID v7 column, which is the order of creation. */
export async function selectPageById<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: StringReference<Schema, Table>,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> {
  const id = sql.ref<string>(idColumn);
  const remainingRows = cursor
    ? query.where(
        id,
        direction === 'desc' ? '<' : '>',
        decodeCursor(cursor, idSchema),
      )
    : query;
  const rows = await remainingRows
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute();
  return buildPage(rows as Row[], limit, row => row.id);
}
