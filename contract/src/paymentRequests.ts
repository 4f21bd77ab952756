import { z } from 'zod';
import { amountSchema, decimalSchema } from './amount';
import {
  createLineSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { currencySchema, networkSchema } from './currency';
import { defineRoute } from './route';

export const MAX_REQUEST_NOTE_LENGTH = 80;
export const REQUEST_VALIDITY_DAYS = 30;

const paymentRequestSchema = z.object({
  id: idSchema,
  status: z.enum(['open', 'paid', 'cancelled', 'expired']),
  currency: currencySchema,
  network: networkSchema.nullable(),
  amount: decimalSchema,
  note: z.string().nullable(),
  /** The public page; null once it is revoked or has expired. */
  url: z.url().nullable(),
  /** The deposit or transfer that paid the request. */
  transactionId: idSchema.nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

const newPaymentRequestSchema = z.object({
  currency: currencySchema,
  /** For a stablecoin; defaults to its first network. */
  network: networkSchema.optional(),
  amount: amountSchema,
  note: createLineSchema(MAX_REQUEST_NOTE_LENGTH).optional(),
});
export type NewPaymentRequest = z.infer<typeof newPaymentRequestSchema>;

export const paymentRequestRoutes = {
  listPaymentRequests: defineRoute({
    method: 'GET',
    path: '/payment-requests',
    summary: 'List payment requests, newest first',
    access: 'holder',
    query: pageQuerySchema,
    response: createPageSchema(paymentRequestSchema),
  }),
  createPaymentRequest: defineRoute({
    method: 'POST',
    path: '/payment-requests',
    summary: 'Create a payment request with a public link',
    access: 'holder',
    body: newPaymentRequestSchema,
    response: paymentRequestSchema,
  }),
  getPaymentRequest: defineRoute({
    method: 'GET',
    path: '/payment-requests/:id',
    summary: 'Read a payment request',
    access: 'holder',
    params: idParamsSchema,
    response: paymentRequestSchema,
  }),
  reopenPaymentRequest: defineRoute({
    method: 'POST',
    path: '/payment-requests/:id/reopen',
    summary:
      'Reopen a request that an unrelated payment of its amount has paid',
    access: 'holder',
    params: idParamsSchema,
    // It names the payment, so that a repeat cannot undo a later one.
    body: z.object({ transactionId: idSchema }),
    response: paymentRequestSchema,
  }),
  revokePaymentRequest: defineRoute({
    method: 'POST',
    path: '/payment-requests/:id/revoke',
    summary: "Revoke a request's link, which cancels the request if it is open",
    access: 'holder',
    params: idParamsSchema,
    response: paymentRequestSchema,
  }),
};
