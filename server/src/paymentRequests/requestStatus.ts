import { toAmountString } from '@orilla/contract/amount';
import {
  paymentRequestRoutes,
  REQUEST_VALIDITY_DAYS,
} from '@orilla/contract/paymentRequests';
import { addDays } from 'date-fns/addDays';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import type { PaymentRequestRow } from './tables';

async function announceStatus(
  ledger: Ledger,
  kind: 'request_paid' | 'request_reopened',
  { id, profileId, amount, currency }: PaymentRequestRow,
): Promise<void> {
  await sendNotice(ledger, profileId, {
    kind,
    requestId: id,
    amount: toAmountString(amount, currency),
    currency,
  });
  ledger.live.publish(profileId, {
    type: 'changed',
    paths: [paymentRequestRoutes.listPaymentRequests.path],
  });
}

/** Marks as paid the oldest request for exactly this amount that was open when `deposit` was first seen. */
export async function payMatchingRequest(
  ledger: Ledger,
  deposit: TransactionRow,
): Promise<void> {
  const matchingId = ledger.database
    .selectFrom('paymentRequests')
    .select('id')
    .where('profileId', '=', deposit.profileId)
    .where('currency', '=', deposit.currency)
    .where('amount', '=', deposit.amount)
    .where('transactionId', 'is', null)
    .where('revokedAt', 'is', null)
    .where('createdAt', '<=', deposit.createdAt)
    .where('expiresAt', '>', deposit.createdAt)
    .orderBy('id')
    .limit(1)
    .forUpdate();
  const request = await ledger.database
    .updateTable('paymentRequests')
    .set({ transactionId: deposit.id })
    .where('id', '=', matchingId)
    .returningAll()
    .executeTakeFirst();
  if (request) {
    await announceStatus(ledger, 'request_paid', request);
  }
}

/** Reopens the request that `transactionId` paid, for a full term. A revoked link stays revoked. */
export function reopenRequest(
  { database, now }: Pick<Ledger, 'database' | 'now'>,
  transactionId: string,
): Promise<PaymentRequestRow | undefined> {
  return database
    .updateTable('paymentRequests')
    .set({
      transactionId: null,
      expiresAt: addDays(now, REQUEST_VALIDITY_DAYS),
    })
    .where('transactionId', '=', transactionId)
    .returningAll()
    .executeTakeFirst();
}

/** Reopens the request that a recalled `deposit` paid, and tells the holder. */
export async function reopenPaidRequest(
  ledger: Ledger,
  deposit: TransactionRow,
): Promise<void> {
  const request = await reopenRequest(ledger, deposit.id);
  if (request) {
    await announceStatus(ledger, 'request_reopened', request);
  }
}

export async function revokeAllRequests(
  { database, now }: Ledger,
  profileId: string,
): Promise<void> {
  await database
    .updateTable('paymentRequests')
    .set({ revokedAt: now })
    .where('profileId', '=', profileId)
    .where('revokedAt', 'is', null)
    .execute();
}
