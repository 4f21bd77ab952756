import { assertAccountUnlocked } from '../auth/assertAccountUnlocked';
import { deleteSessions, disconnectSessions } from '../auth/endSessions';
import { hashPin } from '../auth/pinHash';
import { replacePin } from '../auth/replacePin';
import type { HolderSession } from '../auth/Session';
import { verifyPin } from '../auth/verifyPin';
import type { ServerContext } from '../context';
import { withLedger } from '../ledger/withLedger';
import { consumeChangeLimit } from './consumeChangeLimit';
import { cancelPinReset } from './pinReset';
import { sendSecurityAlert } from './securityAlerts';

/** Other sessions end, because they were opened with the old PIN. */
export async function changePin(
  context: ServerContext,
  session: HolderSession,
  { pin, newPin }: { pin: string; newPin: string },
): Promise<void> {
  const { profileId } = session;
  await verifyPin(context, session, pin);
  await consumeChangeLimit(context, session);
  const pinHash = await hashPin(context.settings, newPin);

  const endedSessions = await withLedger(context, [profileId], async ledger => {
    const { database } = ledger;
    await assertAccountUnlocked(database, profileId);
    await cancelPinReset(ledger, session);
    await replacePin(database, profileId, pinHash);
    await sendSecurityAlert(ledger, session, { kind: 'pin_changed' });
    return deleteSessions(database, { profileId, exceptId: session.id });
  });
  await disconnectSessions(context, endedSessions);
}
