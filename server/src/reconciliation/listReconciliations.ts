import type { Page, PageQuery } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import {
  countUnmatchedLines,
  isShortfall,
  type Reconciliation,
} from '@orilla/contract/staff/reconciliation';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';
import { CURRENT_FINGERPRINT } from '../restore/pause';
import type { ReconciliationRow } from './tables';

export function toReconciliation(row: ReconciliationRow): Reconciliation {
  return { ...row.report, id: row.id, createdAt: row.createdAt.toISOString() };
}

export async function listReconciliations(
  database: Database,
  query: PageQuery,
): Promise<Page<Reconciliation>> {
  const page = await selectPageById(
    database.selectFrom('reconciliations').selectAll(),
    'id',
    query,
  );
  return mapPage(page, toReconciliation);
}

export async function getReconciliation(
  database: Database,
  id: string,
): Promise<Reconciliation> {
  const row = await database
    .selectFrom('reconciliations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Reconciliation "${id}" does not exist`),
    );
  return toReconciliation(row);
}

/** Ignores reconciliations from before a restore. */
export async function findLatestReconciliation(
  database: Database,
): Promise<Reconciliation | undefined> {
  const row = await database
    .selectFrom('reconciliations')
    .selectAll()
    .where('fingerprint', '=', CURRENT_FINGERPRINT)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && toReconciliation(row);
}

export async function countReconciliationProblems({
  database,
}: ServerContext): Promise<number> {
  const report = await findLatestReconciliation(database);
  return report
    ? countUnmatchedLines(report) + report.ledgerDiscrepancyCount
    : 0;
}

export async function countShortfalls({
  database,
}: ServerContext): Promise<number> {
  const report = await findLatestReconciliation(database);
  return report?.coverage.filter(isShortfall).length ?? 0;
}
