import { emptySchema } from '@orilla/contract/common';
import type { Reconciliation } from '@orilla/contract/staff/reconciliation';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { verifyLedger } from '../ledger/verifyLedger';
import { detectRestore } from '../restore/detectRestore';
import { compareRails } from './compareRails';
import { computeCoverage } from './computeCoverage';
import { toReconciliation } from './listReconciliations';

export const reconcileRailsJob: Job = {
  name: 'reconcile_rails',
  payloadSchema: emptySchema,
  // Banks publish the previous day's statement overnight.
  schedule: '0 6 * * *',
};

/** Checks the ledger, compares it with every rail, and stores the report. */
export async function reconcileRails(
  context: ServerContext,
): Promise<Reconciliation> {
  const { database, clock, logger } = context;
  await detectRestore(context);
  const railLines = await compareRails(context);
  const coverage = await computeCoverage(database, railLines);
  const discrepancies = await verifyLedger(database);
  if (discrepancies.length > 0) {
    logger.error({ discrepancies }, 'The ledger is inconsistent');
  }

  const row = await database
    .insertInto('reconciliations')
    .values({
      id: uuidv7(),
      report: {
        railLines,
        coverage,
        ledgerDiscrepancyCount: discrepancies.length,
      },
      createdAt: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toReconciliation(row);
}
