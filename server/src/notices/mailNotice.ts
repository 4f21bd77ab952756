import { idSchema } from '@orilla/contract/common';
import { getNoticeDefinition } from '@orilla/contract/notices/registry';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { renderMail } from '../rails/mail/renderMail';
import { createMailFormatter } from './createMailFormatter';

const payloadSchema = z.object({
  profileId: idSchema,
  noticeId: idSchema,
  /** Defaults to the holder's address. */
  to: z.string().optional(),
});
type Payload = z.infer<typeof payloadSchema>;

export const mailNoticeJob: Job<Payload> = {
  name: 'mail_notice',
  payloadSchema,
};

/** Sends nothing if the notice has been erased with its holder's data. */
export async function mailNotice(
  { database, rails }: ServerContext,
  { profileId, noticeId, to }: Payload,
): Promise<void> {
  const notice = await database
    .selectFrom('notices')
    .innerJoin('profiles', 'profiles.id', 'notices.profileId')
    .select(['kind', 'params', 'email', 'locale', 'residenceCountry'])
    .where('notices.profileId', '=', profileId)
    .where('notices.id', '=', noticeId)
    .executeTakeFirst();
  if (!notice) {
    return;
  }
  const { kind, params, email, locale, residenceCountry } = notice;
  const { title, body } = getNoticeDefinition(kind).text[locale](
    params,
    createMailFormatter(locale, residenceCountry),
  );
  await rails.mail.sendMail(
    renderMail({ to: to ?? email, locale, subject: title, paragraphs: [body] }),
  );
}
