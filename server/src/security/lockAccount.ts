import { deleteSessions, disconnectSessions } from '../auth/endSessions';
import { freezeAllCards } from '../cards/cardStatus';
import type { ServerContext } from '../context';
import { withdrawDeletion } from '../deletion/withdrawDeletion';
import { withLedger, type Ledger } from '../ledger/withLedger';
import { cancelRecovery } from '../recovery/cancelRecovery';
import { deleteLockCode } from './lockCodes';
import { cancelPinReset } from './pinReset';
import { sendSecurityAlert } from './securityAlerts';

async function markLocked(ledger: Ledger, profileId: string): Promise<void> {
  const { numUpdatedRows } = await ledger.database
    .updateTable('profiles')
    .set({ lockedAt: ledger.now })
    .where('id', '=', profileId)
    .where('lockedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0n) {
    await sendSecurityAlert(ledger, { profileId }, { kind: 'account_locked' });
  }
}

/** Applies the holder's lock code. It may be repeated. */
export async function lockAccount(
  context: ServerContext,
  profileId: string,
): Promise<void> {
  const endedSessions = await withLedger(context, [profileId], async ledger => {
    await markLocked(ledger, profileId);
    await freezeAllCards(ledger, profileId);
    await cancelPinReset(ledger, { profileId });
    await withdrawDeletion(ledger, { profileId });
    // A code cancels one recovery only. Otherwise a stolen code would lock the holder out forever.
    if (await cancelRecovery(ledger, { profileId })) {
      await deleteLockCode(ledger.database, profileId);
    }
    return deleteSessions(ledger.database, { profileId });
  });
  await disconnectSessions(context, endedSessions);
}
