import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { Locale } from '@orilla/contract/common';
import { sql } from 'kysely';
import { NIL as NIL_UUID } from 'uuid';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import { toReference } from '../transactions/reference';
import type { Statement, StatementWallet } from './openStatement';
import { STATEMENT_TEXT } from './statementText';

const BATCH_SIZE = 500;

/** One journal entry, in the statement's language. */
export interface StatementLine {
  bookedAt: Date;
  type: string;
  description: string;
  reference: string;
  amount: string;
  balance: string;
  /** Null if the currency had no price yet. */
  euroValue: string | null;
}

interface EntryKey {
  /** As text, because a `Date` drops microseconds. */
  exactTime: string;
  journalId: string;
  entryIndex: number;
}

interface Entry
  extends
    EntryKey,
    Pick<TransactionRow, 'type' | 'currency' | 'counterparty'>,
    Pick<StatementLine, 'bookedAt' | 'amount' | 'euroValue'> {
  transactionId: string;
  isReversal: boolean;
}

async function selectEntries(
  database: Database,
  walletId: string,
  after: EntryKey,
  endsAt: Date,
): Promise<Entry[]> {
  const { rows } = await sql<Entry>`
    select entry.created_at::text as exact_time, journal_id, entry_index, transaction_id,
      entry.created_at as booked_at, entry.amount, entry.currency, type, counterparty,
      entry.amount * transactions.amount < 0 as is_reversal,
      round(entry.amount / case entry.currency when 'EUR' then 1 else (
        select units_per_euro from price_history
        where currency = entry.currency and recorded_at <= entry.created_at
        order by recorded_at desc
        limit 1
      ) end, 2) as euro_value
    from (
      select * from journal_entries
      where wallet_id = ${walletId} and created_at between ${after.exactTime} and ${endsAt}
        and (created_at, journal_id, entry_index)
          > (${after.exactTime}, ${after.journalId}, ${after.entryIndex})
      order by created_at, journal_id, entry_index
      limit ${BATCH_SIZE}
    ) as entry
    join transactions on transactions.id = transaction_id
    order by entry.created_at, journal_id, entry_index`.execute(database);
  return rows;
}

function describeEntry(
  { type, currency, counterparty }: Entry,
  locale: Locale,
): string {
  const { types, formatExchange } = STATEMENT_TEXT[locale];
  if (counterparty === null) {
    return types[type];
  }
  // The counterparty of an exchange leg is the other currency.
  switch (type) {
    case 'exchange_out':
      return formatExchange(currency, counterparty);
    case 'exchange_in':
      return formatExchange(counterparty, currency);
    default:
      return counterparty.replace(/\s+/g, ' ').trim();
  }
}

/** Yields a wallet's lines, oldest first. It holds no connection between batches. */
export async function* readLines(
  database: Database,
  { startsAt, endsAt, locale }: Statement,
  { id, currency, openingBalance }: StatementWallet,
): AsyncGenerator<StatementLine[]> {
  const { types, formatReversal } = STATEMENT_TEXT[locale];
  let balance = new Decimal(openingBalance);
  let after: EntryKey | undefined = {
    exactTime: startsAt.toISOString(),
    journalId: NIL_UUID,
    entryIndex: 0,
  };
  while (after) {
    const entries: Entry[] = await selectEntries(database, id, after, endsAt);
    const lines: StatementLine[] = [];
    for (const entry of entries) {
      const type = types[entry.type];
      balance = balance.plus(entry.amount);
      lines.push({
        bookedAt: entry.bookedAt,
        type: entry.isReversal ? formatReversal(type) : type,
        description: describeEntry(entry, locale),
        reference: toReference(entry.transactionId),
        amount: toAmountString(entry.amount, currency),
        balance: toAmountString(balance, currency),
        euroValue: entry.euroValue,
      });
    }
    yield lines;
    after = entries[BATCH_SIZE - 1];
  }
}
