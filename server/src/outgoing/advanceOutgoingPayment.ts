import { ApiError, type ErrorCode } from '@orilla/contract/errors';
import type { FailureReason } from '@orilla/contract/transactions';
import type { ServerContext } from '../context';
import { getAccount } from '../ledger/account';
import { assertOutflowsAllowed } from '../ledger/guards';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { isOutgoingPaused } from '../restore/pause';
import { OUTGOING_KINDS } from './kinds';
import type { SubmissionResult } from './OutgoingKind';
import {
  flagPayment,
  recordPaymentEvent,
  updatePayment,
  withLockedPayment,
  type LockedPayment,
} from './paymentRecords';
import { reportDelay } from './reportDelay';
import { scheduleAttempt } from './scheduleAttempt';
import { applyPaymentOutcome } from './settleOutgoingPayment';
import type { OutgoingPaymentRow } from './tables';

const FIRST_ENQUIRY_DELAY_SECONDS = 15;
const MAX_ENQUIRY_DELAY_SECONDS = 900;
const POSTPONEMENT_SECONDS = 30;

/** The refusals that fail an unsubmitted payment. The others, such as maintenance, postpone it. */
const FAILURE_REASONS: Partial<Record<ErrorCode, FailureReason>> = {
  account_locked: 'account_locked',
  account_in_debt: 'account_in_debt',
  wallet_frozen: 'wallet_frozen',
};

function getEnquiryDelaySeconds(attemptCount: number): number {
  return Math.min(
    FIRST_ENQUIRY_DELAY_SECONDS * 2 ** attemptCount,
    MAX_ENQUIRY_DELAY_SECONDS,
  );
}

async function findRefusal(
  ledger: Ledger,
  { profileId, currency }: TransactionRow,
): Promise<ErrorCode | undefined> {
  try {
    assertOutflowsAllowed(
      await getAccount(ledger, profileId),
      currency,
      ledger.now,
    );
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) {
      return error.code;
    }
    throw error;
  }
}

/**
 * Records an attempt and schedules the next one before the rail is called, so that a crash at any
 * later point leads to an enquiry. Returns the payment as it was, or undefined if no call is due.
 */
async function beginAttempt(
  ledger: Ledger,
  locked: LockedPayment,
): Promise<OutgoingPaymentRow | undefined> {
  const { database, now } = ledger;
  const { payment, transaction } = locked;
  if (transaction.status !== 'pending') {
    return undefined;
  }

  // A restored database can show a payment as unsubmitted that its rail has paid.
  const mayBeAtRail =
    payment.submittedAt !== null || (await isOutgoingPaused(database));
  const refusal = mayBeAtRail
    ? undefined
    : await findRefusal(ledger, transaction);
  if (refusal) {
    const reason = FAILURE_REASONS[refusal];
    if (reason) {
      await applyPaymentOutcome(ledger, locked, { status: 'failed', reason });
    } else {
      await scheduleAttempt(database, payment.id, POSTPONEMENT_SECONDS);
      await flagIfOverdue(ledger, locked);
    }
    return undefined;
  }

  await updatePayment(ledger, payment.id, {
    submittedAt: payment.submittedAt ?? now,
    attemptCount: payment.attemptCount + 1,
  });
  await scheduleAttempt(
    database,
    payment.id,
    getEnquiryDelaySeconds(payment.attemptCount),
  );
  if (!payment.submittedAt) {
    await recordPaymentEvent(ledger, payment.id, 'submitted');
    ledger.live.publish(payment.profileId, {
      type: 'changed',
      paths: [`/transactions/${payment.id}`],
    });
  }
  return payment;
}

function isNewlyOverdue(payment: OutgoingPaymentRow, now: Date): boolean {
  return payment.expectedAt < now && payment.flag !== 'overdue';
}

async function flagIfOverdue(
  ledger: Ledger,
  { payment, transaction }: LockedPayment,
): Promise<void> {
  if (transaction.status === 'pending' && isNewlyOverdue(payment, ledger.now)) {
    await flagPayment(ledger, payment, 'overdue');
    await reportDelay(ledger, transaction);
  }
}

async function submitOrEnquire(
  context: ServerContext,
  payment: OutgoingPaymentRow,
): Promise<SubmissionResult> {
  const kind = OUTGOING_KINDS[payment.kind];
  try {
    if (payment.submittedAt) {
      const result = await kind.enquire(context, payment);
      if (result.status !== 'unknown') {
        return result;
      }
    }
    if (await isOutgoingPaused(context.database)) {
      return { status: 'pending' };
    }
    if (payment.submittedAt) {
      await recordPaymentEvent(context, payment.id, 'resubmitted');
    }
    return await kind.submit(context, payment);
  } catch (error) {
    // Only the message is logged: an HTTP error object includes the request, with the payee.
    const cause = error instanceof Error ? error.message : String(error);
    context.logger.warn(
      { paymentId: payment.id, rail: payment.rail, cause },
      'Rail did not answer',
    );
    await recordPaymentEvent(context, payment.id, 'unanswered');
    // The rail may have paid, so the hold stays.
    return { status: 'pending' };
  }
}

/** Submits a payment or asks its rail about it, and applies the answer. */
export async function advanceOutgoingPayment(
  context: ServerContext,
  { paymentId }: { paymentId: string },
): Promise<void> {
  // Every payment's last job finds it settled, and needs no lock for that.
  const pending = await context.database
    .selectFrom('transactions')
    .select(['id', 'profileId'])
    .where('id', '=', paymentId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  const payment =
    pending && (await withLockedPayment(context, pending, beginAttempt));
  if (!payment) {
    return;
  }
  const result = await submitOrEnquire(context, payment);
  if (result.status !== 'pending') {
    await withLockedPayment(context, payment, (ledger, locked) =>
      applyPaymentOutcome(ledger, locked, result),
    );
  } else if (isNewlyOverdue(payment, context.clock.now())) {
    await withLockedPayment(context, payment, flagIfOverdue);
  }
}
