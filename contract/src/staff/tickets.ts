import { z } from 'zod';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  localeSchema,
  pageQuerySchema,
} from '../common';
import { defineRoute } from '../route';
import {
  newMessageSchema,
  ticketFieldsSchema,
  ticketMessageSchema,
  ticketStatusSchema,
  ticketSummarySchema,
  ticketTopicSchema,
} from '../tickets';

const staffTicketSummarySchema = ticketSummarySchema.extend({
  holderName: z.string(),
  locale: localeSchema,
});
export type StaffTicketSummary = z.infer<typeof staffTicketSummarySchema>;

const staffMessageSchema = ticketMessageSchema.extend({
  /** Null for the holder's messages and for automatic ones. */
  staffName: z.string().nullable(),
});
export type StaffTicketMessage = z.infer<typeof staffMessageSchema>;

const staffTicketSchema = ticketFieldsSchema.extend({
  /** False if the ticket was opened by a sign-in that had proved only the mailbox. */
  isPinProved: z.boolean(),
  messages: z.array(staffMessageSchema),
});
export type StaffTicket = z.infer<typeof staffTicketSchema>;

const ticketFilterSchema = z
  .object({
    status: ticketStatusSchema,
    topic: ticketTopicSchema,
    profileId: idSchema,
  })
  .partial();
export type TicketFilter = z.infer<typeof ticketFilterSchema>;

export const staffTicketRoutes = {
  listTickets: defineRoute({
    method: 'GET',
    path: '/staff/tickets',
    summary:
      'List open tickets, longest wait first, or any others, latest first',
    access: 'staff',
    query: pageQuerySchema.extend(ticketFilterSchema.shape),
    response: createPageSchema(staffTicketSummarySchema),
  }),
  getTicket: defineRoute({
    method: 'GET',
    path: '/staff/tickets/:id',
    summary: "Read any holder's ticket with its messages",
    access: 'staff',
    params: idParamsSchema,
    response: staffTicketSchema,
  }),
  answerTicket: defineRoute({
    method: 'POST',
    path: '/staff/tickets/:id/messages',
    summary: 'Answer a ticket and notify its holder',
    access: 'staff',
    params: idParamsSchema,
    body: newMessageSchema,
    response: emptySchema,
  }),
  closeTicket: defineRoute({
    method: 'POST',
    path: '/staff/tickets/:id/close',
    summary:
      'Close a ticket, unless it has more messages than the agent has read',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ readMessageCount: z.number().int().min(1) }),
    response: emptySchema,
  }),
};
