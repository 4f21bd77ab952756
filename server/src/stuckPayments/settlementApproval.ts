import { ApiError } from '@orilla/contract/errors';
import type {
  Settlement,
  StuckPayment,
} from '@orilla/contract/staff/stuckPayments';
import type { ApprovalKind } from '../approvals/ApprovalKind';
import { formatSummaryAmount } from '../approvals/formatSummaryAmount';
import { adjustWallet } from '../corrections/adjustWallet';
import type { Database } from '../database/tables';
import { negateAmount } from '../ledger/journal';
import type { Ledger } from '../ledger/withLedger';
import {
  getLockedPayment,
  recordPaymentEvent,
  updatePayment,
  type LockedPayment,
} from '../outgoing/paymentRecords';
import { applyPaymentOutcome } from '../outgoing/settleOutgoingPayment';
import { toReference } from '../transactions/reference';

interface SettlementPayload
  extends
    Settlement,
    Pick<StuckPayment, 'rail' | 'currency' | 'amount' | 'status'> {
  paymentId: string;
}

const OUTCOME_SUMMARIES = {
  paid: 'paid, so the holder bears it',
  not_paid: 'not paid, so the holder keeps the money',
};

/** Anyone can broadcast a signed transaction, so only the chain can say that it will not be paid. */
async function cancelChainTransfer(
  database: Database,
  paymentId: string,
): Promise<void> {
  await database
    .updateTable('chainTransfers')
    .set({ status: 'failed' })
    .where('id', '=', paymentId)
    .where('status', '=', 'queued')
    .execute();
  const signedTransfer = await database
    .selectFrom('chainTransfers')
    .select('id')
    .where('id', '=', paymentId)
    .where('status', '!=', 'failed')
    .executeTakeFirst();
  if (signedTransfer) {
    throw new ApiError(
      'conflict',
      'This payout is signed, so the network may still pay it',
    );
  }
}

async function wasCharged(
  database: Database,
  paymentId: string,
): Promise<boolean> {
  const event = await database
    .selectFrom('outgoingPaymentEvents')
    .select('id')
    .where('paymentId', '=', paymentId)
    .where('type', '=', 'charged')
    .executeTakeFirst();
  return event !== undefined;
}

async function settleAsPaid(
  ledger: Ledger,
  locked: LockedPayment,
): Promise<void> {
  const { payment, transaction } = locked;
  if (transaction.status !== 'failed') {
    return applyPaymentOutcome(ledger, locked, { status: 'completed' });
  }
  // The rail may repeat its report, which flags the payment again.
  if (!(await wasCharged(ledger.database, payment.id))) {
    await adjustWallet(ledger, {
      ...transaction,
      houseAccount: `rail:${payment.rail}`,
    });
    await recordPaymentEvent(ledger, payment.id, 'charged');
  }
}

async function settleAsNotPaid(
  ledger: Ledger,
  locked: LockedPayment,
): Promise<void> {
  await cancelChainTransfer(ledger.database, locked.payment.id);
  await applyPaymentOutcome(ledger, locked, {
    status: locked.transaction.status === 'completed' ? 'reversed' : 'failed',
    reason: 'rejected_by_rail',
  });
}

export const settlementApproval: ApprovalKind<SettlementPayload> = {
  name: 'payment_settlement',
  getSummary: ({ paymentId, rail, currency, amount, outcome, evidence }) =>
    `Settle ${rail} payment ${toReference(paymentId)} of ${formatSummaryAmount(negateAmount(amount), currency)} as ${OUTCOME_SUMMARIES[outcome]}. Evidence: ${evidence}`,
  async applyAction(ledger, { paymentId, status, outcome }) {
    const locked = await getLockedPayment(ledger, paymentId);
    if (locked.transaction.status !== status) {
      throw new ApiError(
        'conflict',
        'The rail has settled this payment since the request',
      );
    }
    await recordPaymentEvent(ledger, paymentId, 'settled_by_staff');
    if (outcome === 'paid') {
      await settleAsPaid(ledger, locked);
    } else {
      await settleAsNotPaid(ledger, locked);
    }
    await updatePayment(ledger, paymentId, { flag: null });
  },
};
