import {
  ticketRoutes,
  type NewMessage,
  type NewTicket,
  type SupportTicket,
  type TicketSummary,
} from '@orilla/contract/tickets';
import type { Requester } from './createRequester';

interface Caller {
  request: Requester;
}

export function createTicket(
  caller: Caller,
  body?: Partial<NewTicket>,
): Promise<SupportTicket> {
  return caller.request(ticketRoutes.createTicket, {
    body: { topic: 'other', message: 'I need help', ...body },
  });
}

export function sendMessage(
  caller: Caller,
  id: string,
  body?: Partial<NewMessage>,
): Promise<SupportTicket> {
  return caller.request(ticketRoutes.sendMessage, {
    params: { id },
    body: { message: 'Any news?', ...body },
  });
}

export function fetchTicket(
  caller: Caller,
  id: string,
): Promise<SupportTicket> {
  return caller.request(ticketRoutes.getTicket, { params: { id } });
}

export async function fetchTickets(caller: Caller): Promise<TicketSummary[]> {
  const { items } = await caller.request(ticketRoutes.listTickets, {
    query: {},
  });
  return items;
}
