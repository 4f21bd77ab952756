import {
  getNoticeDefinition,
  type NoticeContent,
} from '@orilla/contract/notices/registry';
import type { SecurityEventType } from '@orilla/contract/security';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { enqueueJob, type Job } from '../jobs/job';
import type { Ledger } from '../ledger/withLedger';
import { createMailFormatter } from '../notices/createMailFormatter';
import { sendNotice } from '../notices/sendNotice';
import { getProfile } from '../profiles/getProfile';
import { recordSecurityEvent, type EventSubject } from './securityLog';

const smsSchema = z.object({ to: z.string(), text: z.string() });
type Sms = z.infer<typeof smsSchema>;

export const sendAlertSmsJob: Job<Sms> = {
  name: 'send_alert_sms',
  payloadSchema: smsSchema,
};

export async function sendAlertSms(
  { rails }: ServerContext,
  { to, text }: Sms,
): Promise<void> {
  await rails.sms?.sendSms(to, text);
}

/**
 * Logs the event and tells the holder by inbox, e-mail and SMS. The contacts are read now, so
 * call it before replacing one.
 */
export async function sendSecurityAlert(
  ledger: Ledger,
  subject: EventSubject,
  content: Extract<NoticeContent, { kind: SecurityEventType }>,
  additionalEmail?: string,
): Promise<void> {
  const { database } = ledger;
  const { id, email, phone, locale, residenceCountry } = await getProfile(
    database,
    subject.profileId,
  );
  const { title, body } = getNoticeDefinition(content.kind).text[locale](
    content,
    createMailFormatter(locale, residenceCountry),
  );

  await recordSecurityEvent(ledger, subject, content.kind);
  await sendNotice(ledger, id, content, {
    mailTo: [...new Set([email, additionalEmail ?? email])],
  });
  await enqueueJob(
    database,
    sendAlertSmsJob,
    {
      to: phone,
      text: `Orilla: ${title}. ${body}`,
    },
    { ownerId: id },
  );
}
