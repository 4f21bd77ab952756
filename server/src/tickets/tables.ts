import type {
  TicketMessage,
  TicketStatus,
  TicketTopic,
} from '@orilla/contract/tickets';

export interface TicketRow {
  id: string;
  profileId: string;
  topic: TicketTopic;
  status: TicketStatus;
  linkedWalletId: string | null;
  linkedTransactionId: string | null;
  deviceModel: string | null;
  sessionId: string | null;
  isPinProved: boolean;
  createdAt: Date;
  statusChangedAt: Date;
}

export interface TicketMessageRow {
  id: string;
  ticketId: string;
  profileId: string;
  author: TicketMessage['author'];
  staffId: string | null;
  body: string;
  clientMessageId: string | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    tickets: TicketRow;
    ticketMessages: TicketMessageRow;
  }
}
