import {
  countUnmatchedLines,
  type Reconciliation,
} from '@orilla/contract/staff/reconciliation';
import type { ResumeConditions } from '@orilla/contract/staff/restore';
import { countOpenAlerts } from '../chainAlerts/listAlerts';
import type { Database } from '../database/tables';
import { countRows } from '../overview/countRows';
import { findLatestReconciliation } from '../reconciliation/listReconciliations';
import { CURRENT_FINGERPRINT } from './pause';

/** A backup always matches the statements in it, so only a later statement proves anything. */
async function hasCurrentStatements(
  database: Database,
  { railLines }: Reconciliation,
): Promise<boolean> {
  const { startedAt } = await database
    .selectFrom('databaseEpochs')
    .select('startedAt')
    .where('fingerprint', '=', CURRENT_FINGERPRINT)
    .executeTakeFirstOrThrow();
  const restoreDate = startedAt.toISOString().slice(0, 10);
  return railLines.every(
    ({ statementDate }) =>
      statementDate === null || statementDate >= restoreDate,
  );
}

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

export async function getResumeConditions(
  database: Database,
): Promise<ResumeConditions> {
  const report = await findLatestReconciliation(database);
  return {
    isLedgerConsistent: report?.ledgerDiscrepancyCount === 0,
    areRailsMatched: report !== undefined && countUnmatchedLines(report) === 0,
    areStatementsCurrent:
      report !== undefined && (await hasCurrentStatements(database, report)),
    areDebitsResolved: (await countUnmatchedDebits(database)) === 0,
    areChainAlertsResolved: (await countOpenAlerts({ database })) === 0,
  };
}
