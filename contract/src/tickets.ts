import { z } from 'zod';
import {
  createLineSchema,
  createMultilineSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGES_PER_TICKET = 200;

export const ticketTopicSchema = z.enum([
  'payment',
  'deposit',
  'exchange',
  'wallet',
  'card',
  'bill',
  'identity',
  'account',
  'other',
]);
export type TicketTopic = z.infer<typeof ticketTopicSchema>;

/** `open` waits for an agent, `answered` for the holder. */
export const ticketStatusSchema = z.enum(['open', 'answered', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketMessageSchema = z.object({
  id: idSchema,
  author: z.enum(['user', 'agent']),
  body: z.string(),
  at: timestampSchema,
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

export const ticketFieldsSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  topic: ticketTopicSchema,
  status: ticketStatusSchema,
  linkedWalletId: idSchema.nullable(),
  linkedTransactionId: idSchema.nullable(),
  deviceModel: z.string().nullable(),
  createdAt: timestampSchema,
  /** For an open ticket, since when the holder has been waiting. */
  statusChangedAt: timestampSchema,
});
export type TicketFields = z.infer<typeof ticketFieldsSchema>;

export const ticketSummarySchema = ticketFieldsSchema.extend({
  /** The start of the last message. */
  preview: z.string(),
});
export type TicketSummary = z.infer<typeof ticketSummarySchema>;

const supportTicketSchema = ticketFieldsSchema.extend({
  /** Oldest first. */
  messages: z.array(ticketMessageSchema),
});
export type SupportTicket = z.infer<typeof supportTicketSchema>;

export const newMessageSchema = z.object({
  message: createMultilineSchema(MAX_MESSAGE_LENGTH),
  /** Chosen by the client. A repeat with the same id stores nothing. */
  clientMessageId: idSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const newTicketSchema = newMessageSchema.extend({
  topic: ticketTopicSchema,
  linkedWalletId: idSchema.nullish(),
  linkedTransactionId: idSchema.nullish(),
  deviceModel: createLineSchema(200).optional(),
});
export type NewTicket = z.infer<typeof newTicketSchema>;

/** A session that has not proved the PIN may call these only after a PIN lock. */
export const ticketRoutes = {
  listTickets: defineRoute({
    method: 'GET',
    path: '/tickets',
    summary: 'List support tickets, latest change of status first',
    access: 'session',
    query: pageQuerySchema,
    response: createPageSchema(ticketSummarySchema),
  }),
  createTicket: defineRoute({
    method: 'POST',
    path: '/tickets',
    summary: 'Open a support ticket',
    access: 'session',
    body: newTicketSchema,
    response: supportTicketSchema,
  }),
  getTicket: defineRoute({
    method: 'GET',
    path: '/tickets/:id',
    summary: 'Read a ticket with its messages',
    access: 'session',
    params: idParamsSchema,
    response: supportTicketSchema,
  }),
  sendMessage: defineRoute({
    method: 'POST',
    path: '/tickets/:id/messages',
    summary: 'Add a message to a ticket, which reopens it',
    access: 'session',
    params: idParamsSchema,
    body: newMessageSchema,
    response: supportTicketSchema,
  }),
};
