import { ApiError } from '@orilla/contract/errors';
import type { Settlement } from '@orilla/contract/staff/stuckPayments';
import { requestApproval } from '../approvals/requestApproval';
import { recordAudit } from '../audit/recordAudit';
import type { ServerContext } from '../context';
import { withTransaction } from '../database/withTransaction';
import { withLedger } from '../ledger/withLedger';
import { recordPaymentEvent } from '../outgoing/paymentRecords';
import { scheduleAttempt } from '../outgoing/scheduleAttempt';
import type { StaffSession } from '../staff/StaffSession';
import { getPayment } from './listPayments';
import { settlementApproval } from './settlementApproval';

export function requestEnquiry(
  context: ServerContext,
  session: StaffSession,
  paymentId: string,
): Promise<void> {
  return withTransaction(context, async transaction => {
    const { status, profileId } = await getPayment(transaction, paymentId);
    if (status !== 'pending') {
      throw new ApiError('conflict', 'This payment is no longer pending');
    }
    await scheduleAttempt(transaction.database, paymentId);
    await recordPaymentEvent(transaction, paymentId, 'enquiry_requested');
    await recordAudit(transaction, session, {
      action: 'payment_enquiry_requested',
      profileId,
      targetId: paymentId,
    });
  });
}

/** Returns the id of the pending approval. */
export async function requestSettlement(
  context: ServerContext,
  session: StaffSession,
  paymentId: string,
  settlement: Settlement,
): Promise<string> {
  const { profileId } = await getPayment(context, paymentId);
  return withLedger(context, [profileId], async ledger => {
    const { flag, isAwaitingApproval, rail, currency, amount, status } =
      await getPayment(ledger, paymentId);
    if (!flag) {
      throw new ApiError('conflict', 'This payment is not stuck');
    }
    if (isAwaitingApproval) {
      throw new ApiError(
        'conflict',
        'Another request for this payment is waiting for approval',
      );
    }
    return requestApproval(ledger, session, {
      kind: settlementApproval,
      payload: { ...settlement, paymentId, rail, currency, amount, status },
      profileId,
    });
  });
}
