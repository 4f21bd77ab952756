import { noticeRoutes, type Notice } from '@orilla/contract/notices/inbox';
import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiInfiniteQuery } from '../useApiInfiniteQuery';
import { useApiMutation } from '../useApiMutation';

/** Lists the notices and marks them read. The list is not refetched, so it still shows which are new. */
export function useInbox(): UseInfiniteQueryResult<Notice[]> {
  const query = useApiInfiniteQuery(noticeRoutes.listNotices, { query: {} });
  const { mutate: markRead } = useApiMutation(noticeRoutes.markRead, {
    invalidates: [noticeRoutes.countUnread.path],
  });
  const isFocused = useIsFocused();
  const newestId = query.data?.find(notice => !notice.isRead)?.id;

  useEffect(() => {
    if (isFocused && newestId) {
      markRead({ body: { newestId } });
    }
  }, [isFocused, newestId, markRead]);

  return query;
}
