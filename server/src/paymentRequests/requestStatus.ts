import { toAmountString } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import {
  paymentRequestRoutes,
  REQUEST_VALIDITY_DAYS,
} from '@orilla/contract/paymentRequests';
import { addDays } from 'date-fns/addDays';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import {
  findMatchingRequest,
  selectMatchingPayments,
} from './matchingPayments';
import type { PaymentRequestRow } from './tables';

function publishChange(ledger: Ledger, profileId: string): void {
  ledger.live.publish(profileId, {
    type: 'changed',
    paths: [paymentRequestRoutes.listPaymentRequests.path],
  });
}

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
  publishChange(ledger, profileId);
}

/** Asks the holder whether `deposit` pays an open request of the same amount. */
export async function announceMatchingRequest(
  ledger: Ledger,
  deposit: TransactionRow,
): Promise<void> {
  const request = await findMatchingRequest(ledger.database, deposit);
  if (request) {
    await announceStatus(ledger, 'request_paid', request);
  }
}

/** Runs under the holder's lock, so that a recall cannot pass between the check and the update. */
export async function markRequestPaid(
  ledger: Ledger,
  request: PaymentRequestRow,
  transactionId: string,
): Promise<PaymentRequestRow> {
  if (request.transactionId === transactionId) {
    return request;
  }
  const payment = selectMatchingPayments(ledger.database, request).where(
    'id',
    '=',
    transactionId,
  );
  const paidRequest = await ledger.database
    .updateTable('paymentRequests')
    .set({ transactionId })
    .where('id', '=', request.id)
    .where('transactionId', 'is', null)
    .where(({ exists }) => exists(payment))
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'not_found',
          '"transactionId" is not a matching payment of an unpaid request',
        ),
    );
  publishChange(ledger, request.profileId);
  return paidRequest;
}

/** Reopens the request that a recalled `deposit` paid, for a full term. A revoked link stays revoked. */
export async function reopenPaidRequest(
  ledger: Ledger,
  deposit: TransactionRow,
): Promise<void> {
  const request = await ledger.database
    .updateTable('paymentRequests')
    .set({
      transactionId: null,
      expiresAt: addDays(ledger.now, REQUEST_VALIDITY_DAYS),
    })
    .where('transactionId', '=', deposit.id)
    .returningAll()
    .executeTakeFirst();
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
