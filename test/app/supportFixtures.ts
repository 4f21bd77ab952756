import type { Notice } from '@orilla/contract/notices/inbox';
import type { SupportTicket, TicketSummary } from '@orilla/contract/tickets';

const TIMESTAMP = '2027-01-05T09:00:00.000Z';

export const TICKET: SupportTicket & TicketSummary = {
  id: 'ticket-id',
  profileId: 'profile-id',
  topic: 'other',
  status: 'open',
  linkedWalletId: null,
  linkedTransactionId: null,
  deviceModel: 'Test phone',
  createdAt: TIMESTAMP,
  statusChangedAt: TIMESTAMP,
  preview: 'I need help',
  messages: [
    { id: 'message-id', author: 'user', body: 'I need help', at: TIMESTAMP },
  ],
};

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: 'notice-id',
    kind: 'ticket_answered',
    params: { ticketId: TICKET.id },
    isRead: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
