import { ApiError } from '@orilla/contract/errors';
import { RECOVERY_DELAY_HOURS } from '@orilla/contract/recovery';
import { addHours } from 'date-fns/addHours';
import { recordAudit } from '../audit/recordAudit';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/withLedger';
import { isEmailTaken } from '../profiles/replaceContacts';
import { getPendingChanges } from '../security/getPendingChanges';
import { getLockPageUrl } from '../security/lockCodes';
import { sendSecurityAlert } from '../security/securityAlerts';
import { assertIndependent } from '../staff/sponsors';
import type { StaffSession } from '../staff/StaffSession';
import { findFirstCheck, updateRecovery } from './recoveryRecords';
import type { RecoveryRow } from './tables';

/** Returns the holder's id, or throws `conflict`. */
async function requireApprovable(
  database: Database,
  { staffId }: StaffSession,
  { status, profileId, firstApproverId, email }: RecoveryRow,
): Promise<string> {
  if (status !== 'pending') {
    throw new ApiError('conflict', 'This request was already decided');
  }
  if (!profileId) {
    throw new ApiError('conflict', 'No account has this e-mail address');
  }
  if (firstApproverId === staffId) {
    throw new ApiError(
      'conflict',
      'Another staff member must give the second approval',
    );
  }
  if (firstApproverId) {
    await assertIndependent(database, firstApproverId, staffId);
  }
  if (await isEmailTaken(database, profileId, email)) {
    throw new ApiError(
      'conflict',
      'The new e-mail address belongs to another account',
    );
  }
  if ((await getPendingChanges(database, profileId)).recoveryAt) {
    throw new ApiError(
      'conflict',
      'Another recovery of this account is already approved',
    );
  }
  return profileId;
}

export async function approveRecovery(
  ledger: Ledger,
  session: StaffSession,
  recovery: RecoveryRow,
): Promise<void> {
  const { database, settings, now } = ledger;
  const { id, firstApproverId, email } = recovery;
  const profileId = await requireApprovable(database, session, recovery);
  await recordAudit(ledger, session, {
    action: 'recovery_approved',
    profileId,
    targetId: id,
  });
  if (!firstApproverId && !(await findFirstCheck(database, profileId))) {
    await updateRecovery(database, id, { firstApproverId: session.staffId });
    return;
  }

  const effectiveAt = addHours(now, RECOVERY_DELAY_HOURS);
  await updateRecovery(database, id, { status: 'approved', effectiveAt });
  await sendSecurityAlert(
    ledger,
    { profileId },
    {
      kind: 'recovery_approved',
      effectiveAt: effectiveAt.toISOString(),
      lockPageUrl: getLockPageUrl(settings),
    },
    email,
  );
}
