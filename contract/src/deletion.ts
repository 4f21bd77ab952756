import { z } from 'zod';
import { amountSchema, decimalSchema } from './amount';
import { confirmationSchema } from './auth';
import { emptySchema, idSchema, timestampSchema } from './common';
import { currencySchema } from './currency';
import { defineRoute } from './route';
import { transactionSchema } from './transactions';

const balanceBlockerSchema = z.object({
  kind: z.literal('balance'),
  currency: currencySchema,
  /** The available balance. */
  amount: decimalSchema,
  /** The amount reaches the minimum payout. */
  isWithdrawable: z.boolean(),
  /** The amount is worth a euro cent or more. */
  isExchangeable: z.boolean(),
});
export type BalanceBlocker = z.infer<typeof balanceBlockerSchema>;

/** Whether the balance is small enough for its holder to give it up. */
export function isRemainder(blocker: BalanceBlocker): boolean {
  return !blocker.isWithdrawable || !blocker.isExchangeable;
}

const deletionBlockerSchema = z.discriminatedUnion('kind', [
  balanceBlockerSchema,
  z.object({
    kind: z.literal('debt'),
    currency: currencySchema,
    /** Positive. */
    amount: decimalSchema,
  }),
  z.object({
    kind: z.literal('card'),
    cardId: idSchema,
    last4: z.string().nullable(),
  }),
  z.object({ kind: z.literal('pending'), transaction: transactionSchema }),
]);
export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;

const deletionSchema = z.object({
  deletionRequestedAt: timestampSchema.nullable(),
  /** Set once the request is confirmed. */
  erasureDueAt: timestampSchema.nullable(),
  blockers: z.array(deletionBlockerSchema),
  graceDays: z.int(),
  /** How long the identity record stays sealed. Null if money never moved. */
  retentionYears: z.int().nullable(),
});
export type Deletion = z.infer<typeof deletionSchema>;

export const deletionRoutes = {
  getDeletion: defineRoute({
    method: 'GET',
    path: '/profile/deletion',
    summary: 'Read the state, the terms and the blockers of a deletion',
    access: 'holder',
    response: deletionSchema,
  }),
  requestDeletion: defineRoute({
    method: 'POST',
    path: '/profile/deletion',
    summary:
      'Record a deletion request. With a confirmation and no blocker, close the account and schedule its erasure',
    access: 'holder',
    body: z.object({ confirmation: confirmationSchema.optional() }).nullish(),
    response: deletionSchema,
  }),
  withdrawDeletion: defineRoute({
    method: 'DELETE',
    path: '/profile/deletion',
    summary: 'Withdraw the deletion request, confirmed or not',
    access: 'holder',
    response: emptySchema,
  }),
  forfeitRemainder: defineRoute({
    method: 'POST',
    path: '/profile/deletion/forfeitures',
    summary:
      "Give up a wallet's whole balance, if it is too small to exchange or withdraw",
    access: 'holder',
    idempotent: true,
    body: z.object({
      currency: currencySchema,
      amount: amountSchema,
      confirmation: confirmationSchema,
    }),
    response: transactionSchema,
  }),
};
