import {
  getNoticeDefinition,
  type NoticeContent,
} from '@orilla/contract/notices/registry';
import { v7 as uuidv7 } from 'uuid';
import { enqueueJob } from '../jobs/job';
import type { Ledger } from '../ledger/withLedger';
import { mailNoticeJob } from './mailNotice';
import type { NoticeRow } from './tables';
import { toNotice } from './toNotice';

interface NoticeOptions {
  /** Mails the notice to these addresses instead of the holder's current one. */
  mailTo?: string[];
}

export function buildNoticeRow(
  profileId: string,
  { kind, ...params }: NoticeContent,
  createdAt: Date,
): NoticeRow {
  return { profileId, id: uuidv7(), kind, params, isRead: false, createdAt };
}

/** Pass the transaction of the notice's cause: nothing is stored, pushed or mailed unless it commits. */
export async function sendNotice(
  { database, clock, live }: Pick<Ledger, 'database' | 'clock' | 'live'>,
  profileId: string,
  content: NoticeContent,
  { mailTo }: NoticeOptions = {},
): Promise<void> {
  const row = buildNoticeRow(profileId, content, clock.now());
  await database.insertInto('notices').values(row).execute();
  live.publish(profileId, { type: 'notice', notice: toNotice(row) });

  const payload = { profileId, noticeId: row.id };
  if (mailTo) {
    for (const to of mailTo) {
      await enqueueJob(database, mailNoticeJob, { ...payload, to });
    }
  } else if (getNoticeDefinition(row.kind).channels.includes('mail')) {
    await enqueueJob(database, mailNoticeJob, payload);
  }
}
