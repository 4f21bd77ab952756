import { z } from 'zod';
import { amountSchema, decimalSchema } from './amount';
import { confirmationSchema } from './auth';
import { createPageSchema, idSchema } from './common';
import { currencySchema, networkSchema } from './currency';
import { defineRoute } from './route';
import { transactionSchema } from './transactions';

const payoutMethodSchema = z.object({
  currency: currencySchema,
  network: networkSchema.nullable(),
  available: z.boolean(),
  minimumAmount: decimalSchema,
  expectedMinutes: z.int(),
});
export type PayoutMethod = z.infer<typeof payoutMethodSchema>;

export const payoutRoutes = {
  listPayoutMethods: defineRoute({
    method: 'GET',
    path: '/payout-methods',
    summary:
      'List each payout rail with its availability, minimum and usual duration',
    access: 'holder',
    response: createPageSchema(payoutMethodSchema),
  }),
  createWithdrawal: defineRoute({
    method: 'POST',
    path: '/withdrawals',
    summary: 'Withdraw to a beneficiary',
    access: 'holder',
    idempotent: true,
    body: z.object({
      currency: currencySchema,
      amount: amountSchema,
      beneficiaryId: idSchema,
      confirmation: confirmationSchema,
    }),
    response: transactionSchema,
  }),
  createTransfer: defineRoute({
    method: 'POST',
    path: '/transfers',
    summary:
      'Send money to a beneficiary, converting first if a quote is given',
    access: 'holder',
    idempotent: true,
    body: z
      .object({
        beneficiaryId: idSchema,
        amount: amountSchema.optional(),
        quoteId: idSchema.optional(),
        confirmation: confirmationSchema,
      })
      .refine(
        body => (body.amount === undefined) !== (body.quoteId === undefined),
        'Exactly one of "amount" and "quoteId" is required',
      ),
    response: transactionSchema,
  }),
};
