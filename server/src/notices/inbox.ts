import type { Page, PageQuery } from '@orilla/contract/common';
import { MAX_UNREAD_COUNT, type Notice } from '@orilla/contract/notices/inbox';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';
import { toNotice } from './toNotice';

export async function listNotices(
  database: Database,
  profileId: string,
  pageQuery: PageQuery,
): Promise<Page<Notice>> {
  const query = database
    .selectFrom('notices')
    .selectAll()
    .where('profileId', '=', profileId);
  const page = await selectPageById(query, 'id', pageQuery);
  return mapPage(page, toNotice);
}

export async function countUnreadNotices(
  database: Database,
  profileId: string,
): Promise<number> {
  const rows = await database
    .selectFrom('notices')
    .select('id')
    .where('profileId', '=', profileId)
    .where('isRead', '=', false)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

export async function markNoticesRead(
  database: Database,
  profileId: string,
  newestId: string,
): Promise<void> {
  await database
    .updateTable('notices')
    .set({ isRead: true })
    .where('profileId', '=', profileId)
    .where('id', '<=', newestId)
    .where('isRead', '=', false)
    .execute();
}

export async function markRepliesRead(
  database: Database,
  profileId: string,
  ticketId: string,
): Promise<void> {
  await database
    .updateTable('notices')
    .set({ isRead: true })
    .where('profileId', '=', profileId)
    .where('isRead', '=', false)
    .where('kind', '=', 'ticket_answered')
    .where('params', '@>', { ticketId })
    .execute();
}
