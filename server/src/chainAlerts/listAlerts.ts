import { ApiError } from '@orilla/contract/errors';
import type { ChainAlert } from '@orilla/contract/staff/chainAlerts';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { countRows } from '../overview/countRows';
import { listMatchingPayoutIds } from '../rails/chains/resolveAlert';
import type { ChainAlertDetails, ChainAlertRow } from '../rails/chains/tables';
import { toReference } from '../transactions/reference';

const MAX_LISTED_ALERTS = 20;

/** Staff never see this kind, because resuming outgoing money closes it. */
export const IS_RESTORE_ALERT = sql<boolean>`details->>'kind' = 'restored_backup'`;

type ListedDetails = Exclude<ChainAlertDetails, { kind: 'restored_backup' }>;

function selectOpenAlerts(database: Database) {
  return database
    .selectFrom('chainAlerts')
    .selectAll()
    .where('resolvedAt', 'is', null)
    .where(({ not }) => not(IS_RESTORE_ALERT))
    .$narrowType<{ details: ListedDetails }>();
}

async function toAlert(
  database: Database,
  {
    id,
    network,
    details,
    createdAt,
  }: ChainAlertRow & { details: ListedDetails },
): Promise<ChainAlert> {
  const transfer = details.kind === 'unknown_transfer' ? details : null;
  const payoutIds = transfer
    ? await listMatchingPayoutIds(database, transfer)
    : [];
  return {
    id,
    network,
    sender: details.sender,
    transfer,
    matchingPayouts: payoutIds.map(payoutId => ({
      id: payoutId,
      reference: toReference(payoutId),
    })),
    createdAt: createdAt.toISOString(),
  };
}

export async function listOpenAlerts(
  database: Database,
): Promise<ChainAlert[]> {
  const rows = await selectOpenAlerts(database)
    .orderBy('id')
    .limit(MAX_LISTED_ALERTS)
    .execute();
  return Promise.all(rows.map(row => toAlert(database, row)));
}

export async function getOpenAlert(
  database: Database,
  id: string,
): Promise<ChainAlert> {
  const row = await selectOpenAlerts(database)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('conflict', 'This alert is not open'),
    );
  return toAlert(database, row);
}

export function countOpenAlerts({
  database,
}: Pick<ServerContext, 'database'>): Promise<number> {
  return countRows(database, selectOpenAlerts(database));
}
