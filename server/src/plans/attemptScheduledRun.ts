import { Decimal } from '@orilla/contract/amount';
import { ApiError, type ErrorCode } from '@orilla/contract/errors';
import { planStopReasonSchema } from '@orilla/contract/plans';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import type { ServerContext } from '../context';
import { createQuote } from '../exchange/createQuote';
import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import { assertOutgoingNotPaused } from '../restore/pause';
import { publishPlanChange, withCurrentPlan } from './planRecords';
import {
  enquirePlanBills,
  previewRun,
  type DueBillPayments,
} from './previewRun';
import { recordRun } from './runRecords';
import { startRun } from './startRun';
import type { PlanRow } from './tables';

const RETRY_INTERVAL_MINUTES = 15;
/** A count, not a deadline, so that an outage does not use up the retries. */
export const MAX_RETRY_COUNT = minutesInDay / RETRY_INTERVAL_MINUTES;

const TRANSIENT_CODES: ErrorCode[] = [
  'internal_error',
  'service_unavailable',
  'rate_unavailable',
  'quote_expired',
  'biller_unavailable',
  'invoice_already_paid',
  'wallet_maintenance',
  'pin_locked',
];

async function payOccurrence(
  ledger: Ledger,
  plan: PlanRow,
  billPayments: DueBillPayments,
): Promise<void> {
  const { profileId, currency, fundingCurrency, dueDate } = plan;
  const preview = await previewRun(ledger.database, plan, billPayments);
  const needsExchange =
    fundingCurrency !== currency && new Decimal(preview.totalAmount).gt('0');
  const quote = needsExchange
    ? await createQuote(ledger, profileId, {
        from: fundingCurrency,
        to: currency,
        toAmount: preview.totalAmount,
      })
    : undefined;
  const { cost, firstTransaction } = await startRun(ledger, plan, {
    ...preview,
    billPayments,
    quoteId: quote?.id,
    dueDate,
  });
  await sendNotice(ledger, profileId, {
    kind: 'plan_started',
    transactionId: firstTransaction.id,
    cost,
    fundingCurrency,
    omittedNames: preview.lines
      .filter(line => line.omissionReason !== null)
      .map(line => line.item.name),
  });
}

async function scheduleRetry(ledger: Ledger, plan: PlanRow): Promise<void> {
  await ledger.database
    .updateTable('plans')
    .set({
      nextActionAt: addMinutes(ledger.now, RETRY_INTERVAL_MINUTES),
      retryCount: plan.retryCount + 1,
    })
    .where('id', '=', plan.id)
    .execute();
  publishPlanChange(ledger, plan.profileId);
}

async function stopOccurrence(
  ledger: Ledger,
  plan: PlanRow,
  code: ErrorCode,
): Promise<void> {
  const { profileId, currency, dueDate } = plan;
  const reason = planStopReasonSchema.catch('other').parse(code);
  await recordRun(ledger, plan, {
    dueDate,
    cost: '0',
    lines: [],
    transactionIds: [],
    stopReason: reason,
  });
  await sendNotice(ledger, profileId, {
    kind: 'plan_stopped',
    planCurrency: currency,
    reason,
  });
}

/** Pays the due occurrence of `plan`, postpones it, or records why it pays nothing. */
export async function attemptScheduledRun(
  context: ServerContext,
  plan: PlanRow,
): Promise<void> {
  try {
    // A restored database may have lost the record of this very run, so its pause is not retried.
    await assertOutgoingNotPaused(context.database);
    const billPayments = await enquirePlanBills(context, plan);
    await withCurrentPlan(context, plan, ledger =>
      payOccurrence(ledger, plan, billPayments),
    );
  } catch (error) {
    const code = error instanceof ApiError ? error.code : 'internal_error';
    if (code === 'internal_error') {
      context.logger.error(
        { err: error, planId: plan.id },
        'Failed to run a plan',
      );
    }
    const canRetry =
      TRANSIENT_CODES.includes(code) && plan.retryCount < MAX_RETRY_COUNT;
    await withCurrentPlan(context, plan, ledger =>
      canRetry
        ? scheduleRetry(ledger, plan)
        : stopOccurrence(ledger, plan, code),
    );
  }
}
