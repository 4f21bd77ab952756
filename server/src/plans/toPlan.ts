import { toAmountString } from '@orilla/contract/amount';
import type { Plan } from '@orilla/contract/plans';
import type { Database } from '../database/tables';
import { getNextRunTime } from './occurrences';
import { listCurrentItems } from './planItems';
import { isPaused } from './planRecords';
import { findLastRun } from './runRecords';
import type { PlanRow } from './tables';

export async function toPlan(database: Database, row: PlanRow): Promise<Plan> {
  const { currency, version, fundingCurrency, costCap, schedule } = row;
  return {
    currency,
    version,
    items: await listCurrentItems(database, row),
    fundingCurrency,
    costCap: costCap && toAmountString(costCap, fundingCurrency),
    schedule,
    isPaused: isPaused(row),
    nextRunAt: getNextRunTime(row)?.toISOString() ?? null,
    isDelayed: row.retryCount > 0,
    lastRun: await findLastRun(database, row.id),
  };
}
