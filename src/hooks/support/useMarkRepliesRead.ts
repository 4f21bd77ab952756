import { noticeRoutes } from '@orilla/contract/notices/inbox';
import type { SupportTicket } from '@orilla/contract/tickets';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApiMutation } from '../useApiMutation';
import { useHasAccountAccess } from './useHasAccountAccess';

/** Marks the notices of a ticket's replies read while its thread is on screen. */
export function useMarkRepliesRead(ticket: SupportTicket | undefined): void {
  const { mutate: markRead } = useApiMutation(noticeRoutes.markRepliesRead, {
    invalidates: [noticeRoutes.countUnread.path],
  });
  const isFocused = useIsFocused();
  const hasAccountAccess = useHasAccountAccess();
  const ticketId = ticket?.id;
  const replyCount = ticket?.messages.filter(
    ({ author }) => author === 'agent',
  ).length;

  useEffect(() => {
    if (isFocused && hasAccountAccess && ticketId && replyCount) {
      markRead({ body: { ticketId } });
    }
  }, [isFocused, hasAccountAccess, ticketId, replyCount, markRead]);
}
