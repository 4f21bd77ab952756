import {
  getNoticeDefinition,
  type NoticeContent,
} from '@orilla/contract/notices/registry';
import { uuidv7 } from 'uuidv7';
import type { PublishingTransaction } from '../database/withTransaction';
import { enqueueJob } from '../jobs/job';
import { mailNoticeJob } from './mailNotice';
import type { NoticeRow } from './tables';
import { toNotice } from './toNotice';

interface NoticeOptions {
  /** Mails the notice to these addresses instead of the holder's current one. */
  mailTo?: string[];
  /** A holder gets at most one notice with this key, so a repeated job sends nothing. */
  deduplicationKey?: string;
}

export function buildNoticeRow(
  profileId: string,
  { kind, ...params }: NoticeContent,
  createdAt: Date,
): NoticeRow {
  return {
    profileId,
    id: uuidv7(),
    kind,
    params,
    isRead: false,
    deduplicationKey: null,
    createdAt,
  };
}

/** Pass the transaction of the notice's cause: nothing is stored, pushed or mailed unless it commits. */
export async function sendNotice(
  { database, clock, live }: PublishingTransaction,
  profileId: string,
  content: NoticeContent,
  { mailTo, deduplicationKey }: NoticeOptions = {},
): Promise<void> {
  const row = await database
    .insertInto('notices')
    .values({
      ...buildNoticeRow(profileId, content, clock.now()),
      deduplicationKey,
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) {
    return;
  }
  live.publish(profileId, { type: 'notice', notice: toNotice(row) });

  const payload = { profileId, noticeId: row.id };
  const options = { ownerId: profileId };
  if (mailTo) {
    for (const to of mailTo) {
      await enqueueJob(database, mailNoticeJob, { ...payload, to }, options);
    }
  } else if (getNoticeDefinition(content.kind).channels.includes('mail')) {
    await enqueueJob(database, mailNoticeJob, payload, options);
  }
}
