import { noticeRoutes, type Notice } from '@orilla/contract/notices/inbox';
import type { TestHolder } from './createTestHolder';

/** Oldest first. */
export async function fetchNotices(holder: TestHolder): Promise<Notice[]> {
  const { items } = await holder.request(noticeRoutes.listNotices, {
    query: {},
  });
  return items.toReversed();
}

export async function fetchNoticeKinds(holder: TestHolder): Promise<string[]> {
  return (await fetchNotices(holder)).map(notice => notice.kind);
}
