import { Decimal } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import type { PlanRunRequest } from '@orilla/contract/plans';
import type { Transaction } from '@orilla/contract/transactions';
import type { Ledger } from '../ledger/withLedger';
import { isRunDue } from './occurrences';
import { isPlanCurrent } from './planRecords';
import { previewRun, type DueBillPayments } from './previewRun';
import { startRun } from './startRun';
import type { PlanRow } from './tables';

/** Pays the preview that the holder confirmed, and returns the first payment. */
export async function startConfirmedRun(
  ledger: Ledger,
  plan: PlanRow,
  billPayments: DueBillPayments,
  { version, totalAmount, quoteId }: PlanRunRequest,
): Promise<Transaction> {
  const preview = await previewRun(ledger.database, plan, billPayments);
  const isPreviewCurrent =
    version === plan.version &&
    new Decimal(totalAmount).eq(preview.totalAmount) &&
    (await isPlanCurrent(ledger, plan));
  if (!isPreviewCurrent) {
    throw new ApiError(
      'plan_changed',
      '"version" or "totalAmount" is not that of the current preview',
    );
  }
  // An overdue occurrence is settled by this run. Otherwise its retry would pay everyone again.
  const dueDate = isRunDue(plan, ledger.now) ? plan.dueDate : null;
  const { firstTransaction } = await startRun(ledger, plan, {
    ...preview,
    billPayments,
    quoteId,
    dueDate,
  });
  return firstTransaction;
}
