import { countUnmatchedLines } from '@orilla/contract/staff/reconciliation';
import {
  SETTLING_PERIOD_MINUTES,
  type ResumeConditions,
} from '@orilla/contract/staff/restore';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { toUtcDate } from '../calendar/calendarDates';
import { countOpenAlerts } from '../chainAlerts/listAlerts';
import type { Database } from '../database/tables';
import { countRows } from '../overview/countRows';
import { findLatestReconciliation } from '../reconciliation/listReconciliations';
import { CURRENT_FINGERPRINT } from './pause';

/** Such a debit may be a payment that the backup lacks, which its holder could spend again. */
function countUnmatchedDebits(database: Database): Promise<number> {
  return countRows(
    database,
    database
      .selectFrom('suspenseItems')
      .where('status', '=', 'held')
      .where('amount', '<', '0'),
  );
}

async function getReportConditions(
  database: Database,
): Promise<
  Omit<ResumeConditions, 'areDebitsResolved' | 'areChainAlertsResolved'>
> {
  const report = await findLatestReconciliation(database);
  if (!report) {
    return {
      isSettlingPeriodOver: false,
      isLedgerConsistent: false,
      areRailsMatched: false,
      areStatementsCurrent: false,
    };
  }
  const { startedAt } = await database
    .selectFrom('databaseEpochs')
    .select('startedAt')
    .where('fingerprint', '=', CURRENT_FINGERPRINT)
    .executeTakeFirstOrThrow();
  const restoreDate = toUtcDate(startedAt);
  return {
    isSettlingPeriodOver:
      differenceInMinutes(report.createdAt, startedAt) >=
      SETTLING_PERIOD_MINUTES,
    isLedgerConsistent: report.ledgerDiscrepancyCount === 0,
    areRailsMatched: countUnmatchedLines(report) === 0,
    // A backup always matches the statements in it, so only a later statement proves anything.
    areStatementsCurrent: report.railLines.every(
      ({ statementDate }) =>
        statementDate === null || statementDate >= restoreDate,
    ),
  };
}

export async function getResumeConditions(
  database: Database,
): Promise<ResumeConditions> {
  return {
    ...(await getReportConditions(database)),
    areDebitsResolved: (await countUnmatchedDebits(database)) === 0,
    areChainAlertsResolved: (await countOpenAlerts({ database })) === 0,
  };
}
