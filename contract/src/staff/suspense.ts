import { z } from 'zod';
import { decimalSchema } from '../amount';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { currencySchema } from '../currency';
import { defineRoute } from '../route';

const suspenseReasonSchema = z.enum([
  'unknown_recipient',
  'closed_account',
  'possible_duplicate',
  'missing_details',
  'unmatched_return',
  'unmatched_recall',
  'unmatched_debit',
]);
export type SuspenseReason = z.infer<typeof suspenseReasonSchema>;

export const suspenseStatusSchema = z.enum([
  'held',
  'assigned',
  'returning',
  'returned',
  'written_off',
  'dismissed',
  'recalled',
  'superseded',
]);
export type SuspenseStatus = z.infer<typeof suspenseStatusSchema>;

const suspenseItemSchema = z.object({
  id: idSchema,
  /** The short code by which an approval names the item. */
  reference: z.string(),
  rail: z.string(),
  currency: currencySchema,
  /** Negative for money that left the rail's account. */
  amount: decimalSchema,
  reason: suspenseReasonSchema,
  status: suspenseStatusSchema,
  counterparty: z.string().nullable(),
  /** The account that a return is paid to. */
  senderAccount: z.string().nullable(),
  description: z.string().nullable(),
  externalRef: z.string().nullable(),
  isAwaitingApproval: z.boolean(),
  hasFailedReturn: z.boolean(),
  profileId: idSchema.nullable(),
  holderName: z.string().nullable(),
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
});
export type SuspenseItem = z.infer<typeof suspenseItemSchema>;

const suspenseQuerySchema = pageQuerySchema.extend({
  status: suspenseStatusSchema.optional(),
});
export type SuspenseQuery = z.output<typeof suspenseQuerySchema>;

const resolutionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('assign'), profileId: idSchema }),
  z.object({ action: z.enum(['return', 'write_off', 'dismiss']) }),
]);
export type Resolution = z.infer<typeof resolutionSchema>;

export const suspenseRoutes = {
  listItems: defineRoute({
    method: 'GET',
    path: '/staff/suspense',
    summary: 'List money that matched no holder or payment, newest first',
    access: 'staff',
    query: suspenseQuerySchema,
    response: createPageSchema(suspenseItemSchema),
  }),
  getItem: defineRoute({
    method: 'GET',
    path: '/staff/suspense/:id',
    summary: 'Read one unmatched payment',
    access: 'staff',
    params: idParamsSchema,
    response: suspenseItemSchema,
  }),
  requestResolution: defineRoute({
    method: 'POST',
    path: '/staff/suspense/:id/resolution',
    summary: 'Ask a second staff member to approve what happens to the money',
    access: 'staff',
    params: idParamsSchema,
    body: resolutionSchema,
    response: z.object({ approvalId: idSchema }),
  }),
};
