import { ApiError } from '@orilla/contract/errors';
import { planRoutes, type PlanCurrency } from '@orilla/contract/plans';
import { sql, type Updateable } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { withLedger, type Ledger } from '../ledger/withLedger';
import type { PlanRow, PlansTable } from './tables';

export interface PlanKey {
  profileId: string;
  currency: PlanCurrency;
}

export function isPaused({ schedule, dueDate }: PlanRow): boolean {
  return schedule !== null && dueDate === null;
}

export function findPlanRow(
  database: Database,
  { profileId, currency }: PlanKey,
): Promise<PlanRow | undefined> {
  return database
    .selectFrom('plans')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('currency', '=', currency)
    .executeTakeFirst();
}

export async function getPlanRow(
  database: Database,
  key: PlanKey,
): Promise<PlanRow> {
  const plan = await findPlanRow(database, key);
  if (!plan) {
    throw new ApiError('not_found', `The holder has no ${key.currency} plan`);
  }
  return plan;
}

/** Whether `plan`, which was read before the holder was locked, is still the stored version. */
export async function isPlanCurrent(
  { database }: Ledger,
  plan: PlanRow,
): Promise<boolean> {
  const storedPlan = await findPlanRow(database, plan);
  return storedPlan?.id === plan.id && storedPlan.version === plan.version;
}

/** Locks the holder and runs `operation`, unless another worker or the holder has changed `plan`. */
export function withCurrentPlan(
  context: ServerContext,
  plan: PlanRow,
  operation: (ledger: Ledger) => Promise<void>,
): Promise<void> {
  return withLedger(context, [plan.profileId], async ledger => {
    if (await isPlanCurrent(ledger, plan)) {
      await operation(ledger);
    }
  });
}

export function publishPlanChange({ live }: Ledger, profileId: string): void {
  live.publish(profileId, {
    type: 'changed',
    paths: [planRoutes.listPlans.path],
  });
}

/** Increments the version, which invalidates every preview and any run that is being prepared. */
export function updatePlan(
  ledger: Ledger,
  plan: PlanRow,
  changes: Updateable<PlansTable>,
): Promise<PlanRow> {
  publishPlanChange(ledger, plan.profileId);
  return ledger.database
    .updateTable('plans')
    .set({ ...changes, version: sql`version + 1` })
    .where('id', '=', plan.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deletePlan(ledger: Ledger, key: PlanKey): Promise<void> {
  const { id } = await getPlanRow(ledger.database, key);
  await ledger.database.deleteFrom('plans').where('id', '=', id).execute();
  publishPlanChange(ledger, key.profileId);
}

export function listPlanRows(
  database: Database,
  profileId: string,
): Promise<PlanRow[]> {
  return database
    .selectFrom('plans')
    .selectAll()
    .where('profileId', '=', profileId)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
}
