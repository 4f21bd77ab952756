import { ticketRoutes, type TicketSummary } from '@orilla/contract/tickets';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiInfiniteQuery } from '../useApiInfiniteQuery';

export function useTickets(): UseInfiniteQueryResult<TicketSummary[]> {
  return useApiInfiniteQuery(ticketRoutes.listTickets, { query: {} });
}
