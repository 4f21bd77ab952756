import type { Deletion } from '@orilla/contract/deletion';
import type { ServerContext } from '../context';
import { getProfileRow } from '../profiles/getProfile';
import { hasMoneyMoved } from './deletionRecords';
import { listBlockers } from './listBlockers';

export async function getDeletion(
  context: ServerContext,
  profileId: string,
): Promise<Deletion> {
  const { database, settings, clock } = context;
  const profile = await getProfileRow(database, profileId);
  const isRetained = await hasMoneyMoved(database, profileId);
  return {
    deletionRequestedAt: profile.deletionRequestedAt?.toISOString() ?? null,
    erasureDueAt: profile.erasureDueAt?.toISOString() ?? null,
    blockers: await listBlockers({ ...context, now: clock.now() }, profileId),
    graceDays: settings.DELETION_GRACE_DAYS,
    retentionYears: isRetained ? settings.RETENTION_YEARS : null,
  };
}
