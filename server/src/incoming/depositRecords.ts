import { amountSchema } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import type { Database } from '../database/tables';
import type { WalletState } from '../ledger/account';
import { assertValidPrecision } from '../ledger/amounts';
import {
  buildTransaction,
  getTransactionRow,
  postRows,
  updateTransaction,
} from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import type { IncomingDepositRow } from './tables';

export interface DepositKey {
  /** Names the house account `rail:<rail>`, such as `SEPA`, `AR` or `TRC20`. */
  rail: string;
  /** Identifies the deposit within `rail`, however often it is reported. */
  key: string;
}

export interface IncomingDeposit extends DepositKey {
  /** Defaults to `deposit`. */
  type?: 'deposit' | 'transfer_in';
  profileId: string;
  currency: Currency;
  amount: string;
  counterparty?: string | null;
  externalRef?: string | null;
}

export function findDeposit(
  database: Database,
  { rail, key }: DepositKey,
): Promise<IncomingDepositRow | undefined> {
  return database
    .selectFrom('incomingDeposits')
    .selectAll()
    .where('rail', '=', rail)
    .where('key', '=', key)
    .executeTakeFirst();
}

/** Returns false if the key is already taken. */
export async function insertDeposit(
  database: Database,
  row: IncomingDepositRow,
): Promise<boolean> {
  const inserted = await database
    .insertInto('incomingDeposits')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Whether the money has reached us: the deposit is credited, or queued to be. */
export function isReceived(transaction: TransactionRow): boolean {
  return transaction.status === 'completed' || transaction.queued;
}

/**
 * Creates the deposit's transaction in `state`, or moves an unconfirmed or dropped one there.
 * Returns undefined if the report is a repeat or the deposit was recalled.
 */
export async function saveDeposit(
  ledger: Ledger,
  wallet: WalletState,
  deposit: IncomingDeposit,
  state: Pick<TransactionRow, 'status' | 'queued'>,
): Promise<TransactionRow | undefined> {
  const { rail, key, profileId, amount, counterparty, externalRef } = deposit;
  assertValidPrecision(amountSchema.parse(amount), wallet.currency);
  const details = { ...state, amount, counterparty, externalRef };

  const created = buildTransaction(
    wallet,
    { type: deposit.type ?? 'deposit', ...details },
    ledger.now,
  );
  if (
    await insertDeposit(ledger.database, {
      rail,
      key,
      profileId,
      transactionId: created.id,
    })
  ) {
    await postRows(ledger, { transactions: [created] });
    return created;
  }

  const known = await findDeposit(ledger.database, deposit);
  if (!known?.transactionId) {
    return undefined;
  }
  const existing = await getTransactionRow(ledger, known.transactionId);
  if (existing.walletId !== wallet.id) {
    throw new ApiError(
      'invalid_request',
      `The ${rail} deposit "${key}" belongs to another wallet`,
    );
  }
  const isUnchanged =
    existing.status === state.status && existing.queued === state.queued;
  if (isUnchanged || isReceived(existing) || existing.status === 'reversed') {
    return undefined;
  }
  return updateTransaction(ledger, existing, {
    ...details,
    failureReason: null,
  });
}
