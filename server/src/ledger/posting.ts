import type { Selectable } from 'kysely';
import { uuidv7 } from 'uuidv7';
import type { Tables } from '../database/tables';
import { toTransaction } from '../transactions/toTransaction';
import type { WalletState } from './account';
import { assertHolderLocked } from './assertHolderLocked';
import { buildJournal, type Movement } from './journal';
import type { TransactionRow } from './tables';
import type { Ledger } from './withLedger';

/**
 * Rows to insert together, by table. The database adds each journal entry to its wallet's balance,
 * and each transaction's `heldAmount` to its wallet's.
 */
export type Posting = {
  [Table in keyof Tables]?: (Selectable<Tables[Table]> & {
    profileId: string | null;
  })[];
};

export type TransactionChanges = Partial<
  Pick<
    TransactionRow,
    | 'status'
    | 'amount'
    | 'heldAmount'
    | 'unverifiedValue'
    | 'queued'
    | 'failureReason'
    | 'counterparty'
    | 'externalRef'
    | 'exchangeId'
  >
>;

export type NewTransaction = TransactionChanges &
  Pick<TransactionRow, 'type' | 'status' | 'amount'>;

export function buildTransaction(
  wallet: Pick<WalletState, 'id' | 'profileId' | 'currency'>,
  details: NewTransaction,
  now: Date,
): TransactionRow {
  return {
    id: uuidv7(),
    profileId: wallet.profileId,
    walletId: wallet.id,
    currency: wallet.currency,
    type: details.type,
    status: details.status,
    amount: details.amount,
    heldAmount: details.heldAmount ?? '0',
    unverifiedValue: details.unverifiedValue ?? null,
    queued: details.queued ?? false,
    failureReason: details.failureReason ?? null,
    counterparty: details.counterparty ?? null,
    externalRef: details.externalRef ?? null,
    exchangeId: details.exchangeId ?? null,
    createdAt: now,
    updatedAt: now,
    completedAt: details.status === 'completed' ? now : null,
  };
}

export function publishTransactions(
  live: Ledger['live'],
  rows: TransactionRow[] = [],
): void {
  for (const row of rows) {
    live.publish(row.profileId, {
      type: 'transaction',
      transaction: toTransaction(row),
    });
  }
}

/** Inserts the tables of `posting` in their order. It applies no guard, so it can force a debit. */
export async function postRows(
  ledger: Ledger,
  posting: Posting,
): Promise<void> {
  for (const [table, rows] of Object.entries(posting)) {
    for (const { profileId } of rows) {
      if (profileId) {
        assertHolderLocked(ledger, profileId);
      }
    }
    if (rows.length > 0) {
      await ledger.database
        .insertInto(table as keyof Tables)
        .values(rows)
        .execute();
    }
  }
  publishTransactions(ledger.live, posting.transactions);
}

export function postJournal(
  ledger: Ledger,
  ...movements: Movement[]
): Promise<void> {
  return postRows(ledger, {
    journalEntries: buildJournal(movements, ledger.now),
  });
}

/** A new `heldAmount` grows, shrinks or releases the hold. Only a journal changes the balance. */
export async function updateTransaction(
  ledger: Ledger,
  { id, profileId }: TransactionRow,
  changes: TransactionChanges,
): Promise<TransactionRow> {
  assertHolderLocked(ledger, profileId);
  const row = await ledger.database
    .updateTable('transactions')
    .set({
      ...changes,
      updatedAt: ledger.now,
      ...(changes.status === 'completed' && { completedAt: ledger.now }),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishTransactions(ledger.live, [row]);
  return row;
}

export function getTransactionRow(
  { database }: Pick<Ledger, 'database'>,
  id: string,
): Promise<TransactionRow> {
  return database
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
