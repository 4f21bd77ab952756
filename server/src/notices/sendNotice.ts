import {
  getNoticeDefinition,
  type NoticeContent,
} from '@orilla/contract/notices/registry';
import { v7 as uuidv7 } from 'uuid';
import type { PublishingTransaction } from '../database/withTransaction';
import { enqueueJob } from '../jobs/job';
import { mailNoticeJob } from './mailNotice';
import { toNotice } from './toNotice';

interface NoticeOptions {
  /** Mails the notice to these addresses instead of the holder's current one. */
  mailTo?: string[];
  /** A holder gets at most one notice with this key, so a repeated job sends nothing. */
  deduplicationKey?: string;
}

/** Pass the transaction of the notice's cause: nothing is stored, pushed or mailed unless it commits. */
export async function sendNotice(
  { database, clock, live }: PublishingTransaction,
  profileId: string,
  { kind, ...params }: NoticeContent,
  { mailTo, deduplicationKey }: NoticeOptions = {},
): Promise<void> {
  const row = await database
    .insertInto('notices')
    .values({
      profileId,
      id: uuidv7(),
      kind,
      params,
      isRead: false,
      deduplicationKey,
      createdAt: clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) {
    return;
  }
  live.publish(profileId, { type: 'notice', notice: toNotice(row) });

  const payload = { profileId, noticeId: row.id };
  if (mailTo) {
    for (const to of mailTo) {
      await enqueueJob(database, mailNoticeJob, { ...payload, to });
    }
  } else if (getNoticeDefinition(kind).channels.includes('mail')) {
    await enqueueJob(database, mailNoticeJob, payload);
  }
}
