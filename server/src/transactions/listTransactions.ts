import { idSchema, type Page, type PageQuery } from '@orilla/contract/common';
import { CURRENCIES } from '@orilla/contract/currency';
import {
  transactionStatusSchema,
  transactionTypeSchema,
  type Transaction,
  type TransactionFilter,
} from '@orilla/contract/transactions';
import { sql } from 'kysely';
import { MAX as MAX_UUID } from 'uuid';
import { filterInIndexOrder } from '../database/filterInIndexOrder';
import {
  buildPage,
  decodeCursor,
  mapPage,
  selectPageById,
} from '../database/pagination';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import { searchTransactions } from './searchTransactions';
import { toTransaction } from './toTransaction';

type TransactionQuery = PageQuery & TransactionFilter;

/**
 * One index serves every filter: the query reads a page of ids from each matching combination of
 * currency, type and status, and keeps the newest. Its cost does not grow with the history.
 */
async function selectFilteredPage(
  database: Database,
  profileId: string,
  { currency, type, status, cursor, limit }: TransactionQuery,
): Promise<Page<TransactionRow>> {
  const currencies = currency ? [currency] : CURRENCIES;
  const types = type ? [type] : transactionTypeSchema.options;
  const statuses = status ? [status] : transactionStatusSchema.options;
  const beforeId = cursor ? decodeCursor(cursor, idSchema) : MAX_UUID;
  // `between` keeps `status` in the sort order, which only that index provides. Given `=`, the
  // planner may filter the primary key instead, and reads all of it for an empty combination.
  const { rows } = await sql<TransactionRow>`
    select * from transactions
    where id = any (array(
      select newest.id
      from unnest(${currencies}::text[]) as each_currency,
        unnest(${types}::text[]) as each_type,
        unnest(${statuses}::text[]) as each_status,
        lateral (
          select id from transactions
          where profile_id = ${profileId} and currency = each_currency and type = each_type
            and status between each_status and each_status and id < ${beforeId}
          order by status desc, id desc
          limit ${limit + 1}
        ) as newest
      order by newest.id desc
      limit ${limit + 1}
    ))
    order by id desc`.execute(database);
  return buildPage(rows, limit, row => row.id);
}

function selectPage(
  database: Database,
  profileId: string,
  query: TransactionQuery,
): Promise<Page<TransactionRow>> {
  if (query.q) {
    return searchTransactions(database, profileId, query.q, query);
  }
  if (query.currency || query.type || query.status) {
    return selectFilteredPage(database, profileId, query);
  }
  const transactions = database.selectFrom('transactions').selectAll();
  return selectPageById(
    filterInIndexOrder(transactions, 'profileId', profileId),
    'id',
    query,
  );
}

export async function listTransactions(
  database: Database,
  profileId: string,
  query: TransactionQuery,
): Promise<Page<Transaction>> {
  const page = await selectPage(database, profileId, query);
  return mapPage(page, toTransaction);
}
