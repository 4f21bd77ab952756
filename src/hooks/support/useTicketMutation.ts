import { ticketRoutes, type SupportTicket } from '@orilla/contract/tickets';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { v7 as uuidv7 } from 'uuid';
import { getQueryKey, invalidatePaths } from '../../services/query/queryKeys';

/** Sends a message once: until it succeeds, the same `draft` keeps its `clientMessageId`. */
export function useTicketMutation<Draft>(
  sendDraft: (
    body: Draft & { clientMessageId: string },
  ) => Promise<SupportTicket>,
): UseMutationResult<SupportTicket, Error, Draft> {
  const queryClient = useQueryClient();
  const attempt = useRef<{ draftJson: string; id: string }>(undefined);

  return useMutation({
    mutationFn(draft: Draft) {
      const draftJson = JSON.stringify(draft);
      if (attempt.current?.draftJson !== draftJson) {
        attempt.current = { draftJson, id: uuidv7() };
      }
      return sendDraft({ ...draft, clientMessageId: attempt.current.id });
    },
    onSuccess(ticket) {
      attempt.current = undefined;
      queryClient.setQueryData(
        getQueryKey(ticketRoutes.getTicket, { params: { id: ticket.id } }),
        ticket,
      );
      invalidatePaths(queryClient, [ticketRoutes.listTickets.path]);
    },
  });
}
