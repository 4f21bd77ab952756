import { Decimal } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { v7 as uuidv7 } from 'uuid';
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
  return movements
    .flatMap(({ from, to, currency, amount }) => [
      { side: from, otherSide: to, currency, amount: negateAmount(amount) },
      { side: to, otherSide: from, currency, amount },
    ])
    .map(({ side, otherSide, currency, amount }, entryIndex) => {
      const transaction = [side, otherSide].find(isTransaction);
      return {
        journalId,
        entryIndex,
        profileId: transaction?.profileId ?? null,
        transactionId: transaction?.id ?? null,
        walletId: isTransaction(side) ? side.walletId : null,
        houseAccount: isTransaction(side) ? null : side,
        currency,
        amount,
        createdAt: now,
      };
    });
}
