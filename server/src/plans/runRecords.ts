import { toAmountString } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import { sumAmounts } from '@orilla/contract/planRules';
import type {
  PlanLine,
  PlanRun,
  PlanRunSummary,
  PlanStopReason,
} from '@orilla/contract/plans';
import { uuidv7 } from 'uuidv7';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/withLedger';
import { toTransaction } from '../transactions/toTransaction';
import { updatePlan } from './planRecords';
import { scheduleNextRun } from './scheduling';
import type { PlanRow } from './tables';

interface NewRun {
  /** The occurrence that the run settles, or null for an extra run. */
  dueDate: string | null;
  cost: string;
  lines: PlanLine[];
  transactionIds: string[];
  stopReason?: PlanStopReason;
}

/** Stores the run and moves the plan past it. */
export async function recordRun(
  ledger: Ledger,
  plan: PlanRow,
  run: NewRun,
): Promise<void> {
  await ledger.database
    .insertInto('planRuns')
    .values({
      ...run,
      id: uuidv7(),
      profileId: plan.profileId,
      planId: plan.id,
      planVersion: plan.version,
      currency: plan.currency,
      fundingCurrency: plan.fundingCurrency,
      lines: JSON.stringify(run.lines),
      createdAt: ledger.now,
    })
    .execute();
  if (run.dueDate) {
    await scheduleNextRun(ledger, plan, run.dueDate);
  } else {
    // Only the version changes, so that a second device cannot confirm the same preview.
    await updatePlan(ledger, plan, {});
  }
}

export async function findLastRun(
  database: Database,
  planId: string,
): Promise<PlanRunSummary | null> {
  const run = await database
    .selectFrom('planRuns')
    .select(['stopReason', 'transactionIds', 'createdAt'])
    .where('planId', '=', planId)
    .orderBy('planVersion', 'desc')
    .limit(1)
    .executeTakeFirst();
  return run ? { ...run, createdAt: run.createdAt.toISOString() } : null;
}

export async function getRunByTransaction(
  database: Database,
  profileId: string,
  transactionId: string,
): Promise<PlanRun> {
  const run = await database
    .selectFrom('planRuns')
    .selectAll()
    .where('profileId', '=', profileId)
    .where(({ eb, val }) => eb('transactionIds', '@>', val([transactionId])))
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'not_found',
          `No plan started transaction "${transactionId}"`,
        ),
    );
  const transactions = await database
    .selectFrom('transactions')
    .selectAll()
    .where('id', 'in', run.transactionIds)
    .orderBy('id')
    .execute();
  const { currency, lines, fundingCurrency } = run;
  return {
    currency,
    lines,
    totalAmount: sumAmounts(lines, currency),
    fundingCurrency,
    cost: toAmountString(run.cost, fundingCurrency),
    transactions: transactions.map(toTransaction),
    createdAt: run.createdAt.toISOString(),
  };
}
