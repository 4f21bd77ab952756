import { emptySchema } from '@orilla/contract/common';
import {
  deleteSessions,
  disconnectSessions,
  type EndedSession,
} from '../auth/endSessions';
import { replacePin } from '../auth/replacePin';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import type { Ledger } from '../ledger/withLedger';
import { pauseAllPlans } from '../plans/scheduling';
import { isEmailTaken, replaceContacts } from '../profiles/replaceContacts';
import { deleteLockCode } from '../security/lockCodes';
import { cancelPinReset } from '../security/pinReset';
import { sendSecurityAlert } from '../security/securityAlerts';
import { cancelRecovery } from './cancelRecovery';
import { updateRecovery, withLockedRecovery } from './recoveryRecords';
import type { RecoveryRow } from './tables';

export const completeRecoveriesJob: Job = {
  name: 'complete_recoveries',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

async function completeRecovery(
  ledger: Ledger,
  { id, profileId, status, email, phone, pinHash }: RecoveryRow,
): Promise<EndedSession[]> {
  const { database } = ledger;
  if (status !== 'approved' || !profileId) {
    return [];
  }
  // The address can have signed up during the delay.
  if (await isEmailTaken(database, profileId, email)) {
    await cancelRecovery(ledger, { profileId });
    return [];
  }
  await updateRecovery(database, id, { status: 'completed' });
  await cancelPinReset(ledger, { profileId });
  await sendSecurityAlert(
    ledger,
    { profileId },
    { kind: 'recovery_completed' },
    email,
  );
  await replaceContacts(ledger, profileId, { email, phone });
  await replacePin(database, profileId, pinHash);
  await deleteLockCode(database, profileId);
  // Whoever had the previous PIN may have scheduled a payment to themselves.
  await pauseAllPlans(ledger, profileId);
  await database
    .updateTable('profiles')
    .set({ lockedAt: null })
    .where('id', '=', profileId)
    .execute();
  return deleteSessions(database, { profileId });
}

export async function completeRecoveries(
  context: ServerContext,
): Promise<void> {
  const dueRecoveries = await context.database
    .selectFrom('recoveries')
    .select('id')
    .where('status', '=', 'approved')
    .where('effectiveAt', '<=', context.clock.now())
    .execute();
  for (const { id } of dueRecoveries) {
    const sessions = await withLockedRecovery(context, id, completeRecovery);
    await disconnectSessions(context, sessions);
  }
}
