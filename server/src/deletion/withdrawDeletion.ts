import type { Ledger } from '../ledger/withLedger';
import { getProfileRow } from '../profiles/getProfile';
import { sendSecurityAlert } from '../security/securityAlerts';
import type { EventSubject } from '../security/securityLog';
import { updateDeletion } from './deletionRecords';

/** Cancelled cards and a closed IBAN stay so. */
export async function withdrawDeletion(
  ledger: Ledger,
  subject: EventSubject,
): Promise<void> {
  const { profileId } = subject;
  const { erasureDueAt } = await getProfileRow(ledger.database, profileId);
  await updateDeletion(ledger, profileId, {
    deletionRequestedAt: null,
    erasureDueAt: null,
  });
  if (erasureDueAt) {
    await sendSecurityAlert(ledger, subject, { kind: 'deletion_withdrawn' });
  }
}
