import { localeSchema } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import { z } from 'zod';
import { recordAudit } from '../audit/recordAudit';
import type { ServerContext } from '../context';
import { enqueueJob, type Job } from '../jobs/job';
import type { Ledger } from '../ledger/withLedger';
import { renderMail } from '../rails/mail/renderMail';
import { sendSecurityAlert } from '../security/securityAlerts';
import type { StaffSession } from '../staff/StaffSession';
import { eraseRecovery, updateRecovery } from './recoveryRecords';
import type { RecoveryRow } from './tables';

/** It gives no reason, which could tell whether the account exists. */
const REJECTION_MAIL = {
  en: {
    subject: 'We couldn’t approve your recovery request',
    paragraphs: [
      'We couldn’t match your request to an account and its holder. Check the account’s email, take clear photos in good light, and try again in the app.',
    ],
  },
  es: {
    subject: 'No pudimos aprobar tu solicitud de recuperación',
    paragraphs: [
      'No pudimos relacionar tu solicitud con una cuenta y su titular. Revisa el correo de la cuenta, toma fotos nítidas con buena luz y vuelve a intentarlo en la app.',
    ],
  },
};

const recipientSchema = z.object({ to: z.string(), locale: localeSchema });
type Recipient = z.infer<typeof recipientSchema>;

export const mailRejectionJob: Job<Recipient> = {
  name: 'mail_recovery_rejection',
  payloadSchema: recipientSchema,
};

export function mailRejection(
  { rails }: ServerContext,
  { to, locale }: Recipient,
): Promise<void> {
  return rails.mail.sendMail(
    renderMail({ to, locale, ...REJECTION_MAIL[locale] }),
  );
}

export async function rejectRecovery(
  ledger: Ledger,
  session: StaffSession,
  recovery: RecoveryRow,
): Promise<void> {
  const { database } = ledger;
  const { id, profileId, status, email, locale } = recovery;
  if (status !== 'pending' && status !== 'approved') {
    throw new ApiError('conflict', 'This request is already closed');
  }
  await recordAudit(ledger, session, {
    action: 'recovery_rejected',
    profileId,
    targetId: id,
  });
  await enqueueJob(
    database,
    mailRejectionJob,
    { to: email, locale },
    { ownerId: profileId },
  );
  if (!profileId) {
    await eraseRecovery(database, recovery);
    return;
  }
  await updateRecovery(database, id, { status: 'rejected' });
  if (status === 'approved') {
    await sendSecurityAlert(
      ledger,
      { profileId },
      { kind: 'recovery_cancelled' },
    );
  }
}
