import { postJournal } from '../ledger/posting';
import type { HouseAccount, TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';

/** Adds a deposit to its wallet's balance, straight from its rail or after it was queued. */
export function creditDeposit(
  ledger: Ledger,
  transaction: TransactionRow,
  from: HouseAccount,
): Promise<void> {
  const { currency, amount } = transaction;
  return postJournal(ledger, { from, to: transaction, currency, amount });
}
