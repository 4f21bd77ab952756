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
  unprovedSessionId: string | null;
  createdAt: Date;
  statusChangedAt: Date;
}

export interface TicketMessageRow {
  id: string;
  ticketId: string;
  messageIndex: number;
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
