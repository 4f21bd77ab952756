import { Decimal } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { uuidv7 } from 'uuidv7';
import type { HouseAccount, JournalEntryRow, TransactionRow } from './tables';

/** A house account, or the wallet of a transaction. */
type MovementSide = HouseAccount | TransactionRow;

export interface Movement {
  from: MovementSide;
  to: MovementSide;
  currency: Currency;
  amount: string;
}

export function negateAmount(amount: string): string {
  return new Decimal(amount).neg().toFixed();
}

function isTransaction(side: MovementSide): side is TransactionRow {
  return typeof side !== 'string';
}

/** Builds one journal, with a debit and a credit entry for each movement. */
export function buildJournal(
  movements: Movement[],
  now: Date,
): JournalEntryRow[] {
  const journalId = uuidv7();
  const entries: JournalEntryRow[] = [];

  function addEntry(
    side: MovementSide,
    otherSide: MovementSide,
    currency: Currency,
    amount: string,
  ): void {
    const transaction = [side, otherSide].find(isTransaction);
    entries.push({
      journalId,
      entryIndex: entries.length,
      profileId: transaction?.profileId ?? null,
      transactionId: transaction?.id ?? null,
      walletId: isTransaction(side) ? side.walletId : null,
      houseAccount: isTransaction(side) ? null : side,
      currency,
      amount,
      createdAt: now,
    });
  }

  for (const { from, to, currency, amount } of movements) {
    addEntry(from, to, currency, negateAmount(amount));
    addEntry(to, from, currency, amount);
  }
  return entries;
}
