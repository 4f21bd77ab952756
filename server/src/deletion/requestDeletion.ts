import type { Confirmation } from '@orilla/contract/auth';
import type { DeletionBlocker } from '@orilla/contract/deletion';
import { ApiError } from '@orilla/contract/errors';
import { addDays } from 'date-fns';
import { assertAccountUnlocked } from '../auth/assertAccountUnlocked';
import { disconnectSessions } from '../auth/endSessions';
import type { HolderSession } from '../auth/Session';
import { verifyConfirmation } from '../auth/verifyConfirmation';
import type { ServerContext } from '../context';
import { withLedger, type Ledger } from '../ledger/withLedger';
import { getProfileRow } from '../profiles/getProfile';
import { sendSecurityAlert } from '../security/securityAlerts';
import { closeAccount } from './closeAccount';
import { updateDeletion } from './deletionRecords';
import { listBlockers } from './listBlockers';

function describeBlocker(blocker: DeletionBlocker): string {
  switch (blocker.kind) {
    case 'balance':
    case 'debt':
      return `the ${blocker.currency} ${blocker.kind}`;
    case 'card':
      return `the active card ${blocker.last4}`;
    case 'pending':
      return `the pending transaction ${blocker.transaction.reference}`;
  }
}

function assertNoBlockers(blockers: DeletionBlocker[]): void {
  if (blockers.length > 0) {
    throw new ApiError(
      'deletion_blocked',
      `Deletion is blocked by ${blockers.map(describeBlocker).join(', ')}`,
      { blockers },
    );
  }
}

async function recordRequest(ledger: Ledger, profileId: string): Promise<void> {
  const profile = await getProfileRow(ledger.database, profileId);
  if (!profile.deletionRequestedAt) {
    await updateDeletion(ledger, profileId, {
      deletionRequestedAt: ledger.now,
    });
  }
}

async function scheduleErasure(
  ledger: Ledger,
  session: HolderSession,
): Promise<void> {
  const erasureDueAt = addDays(ledger.now, ledger.settings.DELETION_GRACE_DAYS);
  await updateDeletion(ledger, session.profileId, { erasureDueAt });
  await sendSecurityAlert(ledger, session, {
    kind: 'deletion_scheduled',
    erasureDueAt: erasureDueAt.toISOString(),
  });
}

/** The request stays recorded even if it is blocked, or if `confirmation` is missing or wrong. */
export async function requestDeletion(
  context: ServerContext,
  session: HolderSession,
  confirmation?: Confirmation,
): Promise<void> {
  const { profileId } = session;
  const blockers = await withLedger(context, [profileId], async ledger => {
    await recordRequest(ledger, profileId);
    return listBlockers(ledger, profileId);
  });
  assertNoBlockers(blockers);
  if (!confirmation) {
    return;
  }

  await verifyConfirmation(context, session, confirmation);
  // The holder was unlocked during the verification, so anything may have changed.
  const endedSessions = await withLedger(context, [profileId], async ledger => {
    await assertAccountUnlocked(ledger.database, profileId);
    await recordRequest(ledger, profileId);
    assertNoBlockers(await listBlockers(ledger, profileId));
    await scheduleErasure(ledger, session);
    return closeAccount(ledger, profileId);
  });
  await disconnectSessions(context, endedSessions);
}
