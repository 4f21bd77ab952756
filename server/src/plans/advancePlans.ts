import assert from 'node:assert';
import { toAmountString } from '@orilla/contract/amount';
import { emptySchema, idSchema } from '@orilla/contract/common';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { enqueueJob, type Job } from '../jobs/job';
import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import { attemptScheduledRun } from './attemptScheduledRun';
import { getNextRunTime, isRunDue } from './occurrences';
import { withCurrentPlan } from './planRecords';
import type { PlanRow } from './tables';

/** Bounds the backlog that other jobs wait behind when many plans are due at the same time. */
const MAX_PLANS_PER_MINUTE = 1000;

export const enqueueDuePlansJob: Job = {
  name: 'enqueue_due_plans',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

export const advancePlanJob: Job<{ planId: string }> = {
  name: 'advance_plan',
  payloadSchema: z.object({ planId: idSchema }),
};

export async function enqueueDuePlans({
  database,
  clock,
}: ServerContext): Promise<void> {
  const plans = await database
    .selectFrom('plans')
    .select('id')
    .where('nextActionAt', '<=', clock.now())
    .orderBy('nextActionAt')
    .limit(MAX_PLANS_PER_MINUTE)
    .execute();
  for (const { id } of plans) {
    await enqueueJob(
      database,
      advancePlanJob,
      { planId: id },
      { key: `plan:${id}` },
    );
  }
}

export async function sendReminder(
  ledger: Ledger,
  plan: PlanRow,
): Promise<void> {
  const { id, profileId, currency, fundingCurrency, costCap, dueDate } = plan;
  const runTime = getNextRunTime(plan);
  assert(runTime && costCap);
  await sendNotice(
    ledger,
    profileId,
    {
      kind: 'plan_due_soon',
      planCurrency: currency,
      dueAt: runTime.toISOString(),
      costCap: toAmountString(costCap, fundingCurrency),
      fundingCurrency,
    },
    { deduplicationKey: `plan:${id}:${dueDate}` },
  );
  await ledger.database
    .updateTable('plans')
    .set({ nextActionAt: runTime })
    .where('id', '=', id)
    .execute();
}

/** Takes the plan's next step if it is due: the reminder, or an attempt to run. */
export async function advancePlan(
  context: ServerContext,
  { planId }: { planId: string },
): Promise<void> {
  const now = context.clock.now();
  const plan = await context.database
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', planId)
    .where('nextActionAt', '<=', now)
    .executeTakeFirst();
  if (!plan) {
    return;
  }
  if (isRunDue(plan, now)) {
    await attemptScheduledRun(context, plan);
  } else {
    await withCurrentPlan(context, plan, ledger => sendReminder(ledger, plan));
  }
}
