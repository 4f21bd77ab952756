import { ApiError } from '@orilla/contract/errors';
import {
  isSameSchedule,
  requiresConfirmation,
  sumAmounts,
} from '@orilla/contract/planRules';
import type { PlanTerms } from '@orilla/contract/plans';
import { uuidv7 } from 'uuidv7';
import { assertStorableAmount, assertValidPrecision } from '../ledger/amounts';
import type { Ledger } from '../ledger/withLedger';
import { resolveItems } from './planItems';
import { findPlanRow, isPaused, updatePlan, type PlanKey } from './planRecords';
import { startSchedule, stopSchedule } from './scheduling';
import type { PlanRow } from './tables';

/** An edit keeps a pause, and keeps a skip unless it changes the schedule. */
export async function savePlan(
  ledger: Ledger,
  key: PlanKey,
  terms: PlanTerms & { isConfirmed: boolean },
): Promise<PlanRow> {
  const { database } = ledger;
  const { fundingCurrency, costCap, schedule } = terms;
  if (costCap) {
    assertValidPrecision(costCap, fundingCurrency);
  }
  const items = await resolveItems(database, key, terms.items);
  assertStorableAmount(sumAmounts(items, key.currency));

  const currentPlan = await findPlanRow(database, key);
  if (
    !terms.isConfirmed &&
    requiresConfirmation(currentPlan, { ...terms, items })
  ) {
    throw new ApiError(
      'forbidden',
      '"confirmation" is required for terms that could pay more',
    );
  }

  const columns = {
    items: JSON.stringify(items),
    fundingCurrency,
    costCap,
    schedule,
  };
  if (!currentPlan) {
    const newPlan = await database
      .insertInto('plans')
      .values({ id: uuidv7(), ...key, ...columns })
      .returningAll()
      .executeTakeFirstOrThrow();
    return startSchedule(ledger, newPlan);
  }
  if (isPaused(currentPlan) || isSameSchedule(schedule, currentPlan.schedule)) {
    return updatePlan(ledger, currentPlan, columns);
  }
  await stopSchedule(ledger, currentPlan);
  return startSchedule(ledger, await updatePlan(ledger, currentPlan, columns));
}
