import type { SuspenseReason } from '@orilla/contract/staff/suspense';
import { uuidv7 } from 'uuidv7';
import {
  insertDeposit,
  type IncomingDeposit,
} from '../incoming/depositRecords';
import { assertValidPrecision } from '../ledger/amounts';
import { postJournal } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';

/** `amount` is negative for money that left the rail's account. */
export interface UnmatchedPayment extends Omit<IncomingDeposit, 'profileId'> {
  reason: SuspenseReason;
  /** The canonical account to which staff can return the money over the same rail. */
  senderAccount?: string;
  description?: string;
}

/** Does nothing if `key` was already held or credited. Once held, `key` is not credited either. */
export async function holdInSuspense(
  ledger: Ledger,
  payment: UnmatchedPayment,
): Promise<void> {
  const { rail, key, currency, amount } = payment;
  assertValidPrecision(amount, currency);
  const isNew = await insertDeposit(ledger.database, {
    rail,
    key,
    profileId: null,
    transactionId: null,
  });
  if (!isNew) {
    return;
  }
  await ledger.database
    .insertInto('suspenseItems')
    .values({ ...payment, id: uuidv7(), status: 'held', createdAt: ledger.now })
    .execute();
  await postJournal(ledger, {
    from: `rail:${rail}`,
    to: 'suspense',
    currency,
    amount,
  });
}
