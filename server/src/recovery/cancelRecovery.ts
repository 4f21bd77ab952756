import type { Ledger } from '../ledger/withLedger';
import { sendSecurityAlert } from '../security/securityAlerts';
import type { EventSubject } from '../security/securityLog';

/** Returns whether an approved recovery was waiting. */
export async function cancelRecovery(
  ledger: Ledger,
  subject: EventSubject,
): Promise<boolean> {
  const recovery = await ledger.database
    .updateTable('recoveries')
    .set({ status: 'cancelled' })
    .where('profileId', '=', subject.profileId)
    .where('status', '=', 'approved')
    .returning('email')
    .executeTakeFirst();
  if (recovery) {
    await sendSecurityAlert(
      ledger,
      subject,
      { kind: 'recovery_cancelled' },
      recovery.email,
    );
  }
  return recovery !== undefined;
}
