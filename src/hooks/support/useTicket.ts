import { ticketRoutes, type SupportTicket } from '@orilla/contract/tickets';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';
import { useHasAccountAccess } from './useHasAccountAccess';

const POLL_INTERVAL_MS = 5000;

export function useTicket(id: string): UseQueryResult<SupportTicket> {
  const hasLiveUpdates = useHasAccountAccess();
  return useApiQuery(
    ticketRoutes.getTicket,
    { params: { id } },
    { refetchInterval: hasLiveUpdates ? false : POLL_INTERVAL_MS },
  );
}
