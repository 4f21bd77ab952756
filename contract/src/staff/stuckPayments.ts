import { z } from 'zod';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { defineRoute } from '../route';
import { transactionSchema } from '../transactions';
import { approvalRequestedSchema, evidenceSchema } from './corrections';

/** `conflict`: the payment was reported both as completed and as failed. */
const paymentFlagSchema = z.enum(['overdue', 'conflict']);
export type PaymentFlag = z.infer<typeof paymentFlagSchema>;

const paymentEventSchema = z.object({
  id: idSchema,
  type: z.enum([
    'submitted',
    'resubmitted',
    'unanswered',
    'completed',
    'failed',
    'reversed',
    'enquiry_requested',
    'settled_by_staff',
    'charged',
    ...paymentFlagSchema.options,
  ]),
  createdAt: timestampSchema,
});
export type PaymentEvent = z.infer<typeof paymentEventSchema>;

const stuckPaymentSchema = transactionSchema.extend({
  holderName: z.string(),
  rail: z.string(),
  /** Null once the payment needs no more attention. */
  flag: paymentFlagSchema.nullable(),
  attemptCount: z.int(),
  expectedAt: timestampSchema,
  isAwaitingApproval: z.boolean(),
});
export type StuckPayment = z.infer<typeof stuckPaymentSchema>;

const settlementSchema = z.object({
  outcome: z.enum(['paid', 'not_paid']),
  evidence: evidenceSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;

export const stuckPaymentRoutes = {
  listPayments: defineRoute({
    method: 'GET',
    path: '/staff/stuck-payments',
    summary: 'List overdue and contradicted payments, oldest first',
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(stuckPaymentSchema),
  }),
  getPayment: defineRoute({
    method: 'GET',
    path: '/staff/stuck-payments/:id',
    summary: 'Read an outgoing payment with its latest events',
    access: 'staff',
    params: idParamsSchema,
    response: stuckPaymentSchema.extend({
      events: z.array(paymentEventSchema),
    }),
  }),
  enquirePayment: defineRoute({
    method: 'POST',
    path: '/staff/stuck-payments/:id/enquiries',
    summary: 'Ask the rail about a pending payment now',
    access: 'staff',
    params: idParamsSchema,
    response: emptySchema,
  }),
  requestSettlement: defineRoute({
    method: 'POST',
    path: '/staff/stuck-payments/:id/settlement',
    summary: 'Ask a second staff member to approve settling a payment by hand',
    access: 'staff',
    params: idParamsSchema,
    body: settlementSchema,
    response: approvalRequestedSchema,
  }),
};
