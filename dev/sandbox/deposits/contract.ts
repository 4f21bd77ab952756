import { amountSchema } from '@orilla/contract/amount';
import { emailSchema } from '@orilla/contract/auth';
import { emptySchema, idParamsSchema } from '@orilla/contract/common';
import { currencySchema, networkSchema } from '@orilla/contract/currency';
import {
  localCurrencySchema,
  partyNameSchema,
} from '@orilla/contract/partner/common';
import { defineRoute } from '@orilla/contract/route';
import { z } from 'zod';

const depositRequestSchema = z.object({
  email: emailSchema,
  currency: currencySchema,
  amount: amountSchema,
  senderName: partyNameSchema.default('Sample Studio SL'),
  /** For stablecoins; defaults to the coin's first network. */
  network: networkSchema.optional(),
  /** How long a stablecoin deposit stays pending. */
  finalitySeconds: z.int().min(0).max(86_400).default(5),
});
export type DepositRequest = z.output<typeof depositRequestSchema>;

const checkoutResultSchema = z.enum(['paid', 'cancelled']);
export type CheckoutResult = z.infer<typeof checkoutResultSchema>;

export const depositCalls = {
  sendDeposit: defineRoute({
    method: 'POST',
    path: '/deposits',
    summary: "Send money to a holder's deposit account or address",
    access: 'public',
    body: depositRequestSchema,
    response: emptySchema,
  }),
  getCheckout: defineRoute({
    method: 'GET',
    path: '/checkouts/:id',
    summary: 'Read a checkout',
    access: 'public',
    params: idParamsSchema,
    response: z.object({
      currency: localCurrencySchema,
      amount: z.string(),
      holderName: z.string(),
      result: checkoutResultSchema.nullable(),
    }),
  }),
  finishCheckout: defineRoute({
    method: 'PUT',
    path: '/checkouts/:id/result',
    summary: 'Pay or cancel a checkout; only the first result counts',
    access: 'public',
    params: idParamsSchema,
    body: z.object({ result: checkoutResultSchema }),
    response: z.object({ returnUrl: z.url() }),
  }),
};
