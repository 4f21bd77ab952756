import { ApiError } from '@orilla/contract/errors';
import type {
  MaintenanceChange,
  NewMaintenance,
} from '@orilla/contract/staff/restrictions';
import { max as getLatestDate } from 'date-fns/max';
import { recordAudit, type Actor } from '../audit/recordAudit';
import { enqueueJob } from '../jobs/job';
import type { Ledger } from '../ledger/withLedger';
import {
  endRestriction,
  publishWalletStatusJob,
  startRestriction,
} from '../wallets/restrictions';
import type { WalletRestrictionRow } from '../wallets/tables';

function parseExpectedEnd(
  { expectedEndAt }: MaintenanceChange,
  earliestEnd: Date,
): Date | null {
  const expectedEnd = expectedEndAt ? new Date(expectedEndAt) : null;
  if (expectedEnd && expectedEnd <= earliestEnd) {
    throw new ApiError(
      'invalid_request',
      'The expected end must be in the future and after the start',
    );
  }
  return expectedEnd;
}

async function assertNotInMaintenance(
  { database, now }: Ledger,
  { profileId, currency }: NewMaintenance,
): Promise<void> {
  const running = await database
    .selectFrom('walletRestrictions')
    .select('id')
    .where(({ and }) =>
      and({ profileId, currency, status: 'maintenance', endedAt: null }),
    )
    .where('startsAt', '<=', now)
    .executeTakeFirst();
  if (running) {
    throw new ApiError('conflict', `${currency} is already in maintenance`);
  }
}

function lockOpenMaintenance(
  { database }: Ledger,
  id: string,
): Promise<WalletRestrictionRow> {
  return database
    .selectFrom('walletRestrictions')
    .selectAll()
    .where(({ and }) => and({ id, status: 'maintenance', endedAt: null }))
    .forUpdate()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'not_found',
          'This maintenance has ended or does not exist',
        ),
    );
}

export async function startMaintenance(
  ledger: Ledger,
  actor: Actor,
  maintenance: NewMaintenance,
): Promise<{ id: string }> {
  const { profileId, currency, message } = maintenance;
  const { now } = ledger;
  const startsAt = getLatestDate([maintenance.startsAt ?? now, now]);
  if (startsAt <= now) {
    await assertNotInMaintenance(ledger, maintenance);
  }
  const { id } = await startRestriction(ledger, {
    profileId,
    currency,
    status: 'maintenance',
    message,
    startsAt,
    expectedEndAt: parseExpectedEnd(maintenance, startsAt),
  });
  const action =
    startsAt > now ? 'maintenance_scheduled' : 'maintenance_started';
  await recordAudit(ledger, actor, { action, profileId, targetId: id });
  return { id };
}

export async function updateMaintenance(
  ledger: Ledger,
  actor: Actor,
  id: string,
  change: MaintenanceChange,
): Promise<void> {
  const { database, now } = ledger;
  const { profileId, startsAt } = await lockOpenMaintenance(ledger, id);
  await database
    .updateTable('walletRestrictions')
    .set({
      message: change.message,
      expectedEndAt: parseExpectedEnd(change, getLatestDate([startsAt, now])),
    })
    .where('id', '=', id)
    .execute();
  await enqueueJob(database, publishWalletStatusJob, { profileId });
  await recordAudit(ledger, actor, {
    action: 'maintenance_updated',
    profileId,
    targetId: id,
  });
}

export async function endMaintenance(
  ledger: Ledger,
  actor: Actor,
  id: string,
): Promise<void> {
  const { profileId } = await lockOpenMaintenance(ledger, id);
  await endRestriction(ledger, id);
  await recordAudit(ledger, actor, {
    action: 'maintenance_ended',
    profileId,
    targetId: id,
  });
}
