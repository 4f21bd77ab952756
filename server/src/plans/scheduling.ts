import { ApiError } from '@orilla/contract/errors';
import { isEqual } from 'date-fns/isEqual';
import { subHours } from 'date-fns/subHours';
import type { Ledger } from '../ledger/withLedger';
import { getDueTime, getNextDueDate, getNextRunTime } from './occurrences';
import { isPaused, listPlanRows, updatePlan } from './planRecords';
import type { PlanRow } from './tables';

const REMINDER_LEAD_HOURS = 24;

/** Cancels the next occurrence. A plan that keeps its schedule is then paused. */
export function stopSchedule(ledger: Ledger, plan: PlanRow): Promise<PlanRow> {
  return updatePlan(ledger, plan, {
    dueDate: null,
    nextActionAt: null,
    retryCount: 0,
  });
}

export async function pauseAllPlans(
  ledger: Ledger,
  profileId: string,
): Promise<void> {
  for (const plan of await listPlanRows(ledger.database, profileId)) {
    await stopSchedule(ledger, plan);
  }
}

export function scheduleNextRun(
  ledger: Ledger,
  plan: PlanRow,
  afterDate: string | null,
): Promise<PlanRow> {
  const { schedule } = plan;
  if (!schedule) {
    return stopSchedule(ledger, plan);
  }
  const dueDate = getNextDueDate(schedule, ledger.now, afterDate);
  return updatePlan(ledger, plan, {
    dueDate,
    nextActionAt: subHours(getDueTime(schedule, dueDate), REMINDER_LEAD_HOURS),
    retryCount: 0,
  });
}

/** Starts after the last settled date, which another time zone or a clock step could bring back. */
export async function startSchedule(
  ledger: Ledger,
  plan: PlanRow,
): Promise<PlanRow> {
  const { lastDueDate } = await ledger.database
    .selectFrom('planRuns')
    .select(({ fn }) => fn.max('dueDate').as('lastDueDate'))
    .where('planId', '=', plan.id)
    .executeTakeFirstOrThrow();
  return scheduleNextRun(ledger, plan, lastDueDate);
}

export async function resumeSchedule(
  ledger: Ledger,
  plan: PlanRow,
): Promise<PlanRow> {
  return isPaused(plan) ? startSchedule(ledger, plan) : plan;
}

/** `nextRunAt` names the run, so that a repeated request cannot skip a second one. */
export function skipRun(
  ledger: Ledger,
  plan: PlanRow,
  nextRunAt: string,
): Promise<PlanRow> {
  const runTime = getNextRunTime(plan);
  if (!runTime || !isEqual(runTime, nextRunAt)) {
    throw new ApiError('conflict', `The next run is not at ${nextRunAt}`);
  }
  return scheduleNextRun(ledger, plan, plan.dueDate);
}
