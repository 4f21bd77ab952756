import { z } from 'zod';
import { decimalSchema } from './amount';
import { beneficiarySchema } from './beneficiaries';
import { billDetailsSchema, topupDetailsSchema } from './billReceipts';
import { cardPaymentSchema } from './cardPayments';
import {
  createLineSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { currencySchema } from './currency';
import { defineRoute, idempotencyKeySchema } from './route';
import { recipientSchema } from './usernames';

export const transactionTypeSchema = z.enum([
  'deposit',
  'withdrawal',
  'exchange_out',
  'exchange_in',
  'transfer_out',
  'transfer_in',
  'card_payment',
  'atm',
  'bill',
  'topup',
  'refund',
  'adjustment',
]);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

export const transactionStatusSchema = z.enum([
  'pending',
  'completed',
  'failed',
  'reversed',
]);
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;

/** Why a transaction failed or was reversed. */
export const failureReasonSchema = z.enum([
  'account_closed',
  'account_not_found',
  'rejected_by_recipient',
  'rejected_by_rail',
  'wallet_frozen',
  'account_locked',
  'account_in_debt',
  'recalled',
  'dropped_by_network',
  'card_declined',
  'cancelled_by_merchant',
  'hold_expired',
  'rejected_by_biller',
  'rejected_by_carrier',
  'invoice_not_payable',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export const transactionSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  walletId: idSchema,
  type: transactionTypeSchema,
  /** Negative for money that leaves the wallet. */
  amount: decimalSchema,
  currency: currencySchema,
  status: transactionStatusSchema,
  /** A pending deposit that posts when its wallet is active again. */
  queued: z.boolean(),
  failureReason: failureReasonSchema.nullable(),
  counterparty: z.string().nullable(),
  /** Short code for receipts and support, such as `7K2M-Q9XD`. */
  reference: z.string(),
  externalRef: z.string().nullable(),
  exchangeId: idSchema.nullable(),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const conversionSchema = z.object({
  from: currencySchema,
  to: currencySchema,
  fromAmount: decimalSchema,
  toAmount: decimalSchema,
  rate: decimalSchema,
  fee: decimalSchema,
});
export type Conversion = z.infer<typeof conversionSchema>;

export const receiptSchema = transactionSchema.extend({
  submittedAt: timestampSchema.nullable(),
  expectedAt: timestampSchema.nullable(),
  /** When the status last changed; for `failed` and `reversed`, the time of that event. */
  updatedAt: timestampSchema,
  conversion: conversionSchema.optional(),
  beneficiary: beneficiarySchema.optional(),
  cardPayment: cardPaymentSchema.optional(),
  bill: billDetailsSchema.optional(),
  topup: topupDetailsSchema.optional(),
  /** On the sender's side. `creditedAt` is null while the money is queued for the recipient. */
  instantTransfer: z
    .object({
      creditedAt: timestampSchema.nullable(),
      /** Absent once the username is released. */
      recipient: recipientSchema.optional(),
    })
    .optional(),
  hasTrackingLink: z.boolean().optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

const transactionFilterSchema = z
  .object({
    type: transactionTypeSchema,
    currency: currencySchema,
    status: transactionStatusSchema,
    /** The start of each word of a name, or a reference or an amount. */
    q: createLineSchema(100),
  })
  .partial();
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

export const transactionRoutes = {
  listTransactions: defineRoute({
    method: 'GET',
    path: '/transactions',
    summary: 'List transactions, newest first',
    access: 'holder',
    query: pageQuerySchema.extend(transactionFilterSchema.shape),
    response: createPageSchema(transactionSchema),
  }),
  getReceipt: defineRoute({
    method: 'GET',
    path: '/transactions/:id',
    summary: 'Read a transaction with its receipt details',
    access: 'holder',
    params: idParamsSchema,
    response: receiptSchema,
  }),
  resolveIdempotencyKey: defineRoute({
    method: 'POST',
    path: '/idempotency-keys/resolve',
    summary:
      'Return the transaction that a key created, or cancel the key so that a late request cannot post',
    access: 'holder',
    body: z.object({ key: idempotencyKeySchema }),
    response: z.discriminatedUnion('outcome', [
      z.object({
        outcome: z.literal('applied'),
        transactionId: idSchema.nullable(),
      }),
      z.object({ outcome: z.literal('cancelled') }),
    ]),
  }),
};
