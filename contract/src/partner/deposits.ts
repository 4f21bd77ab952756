import { z } from 'zod';
import { amountSchema, hasValidPrecision } from '../amount';
import { idSchema } from '../common';
import { defineEndpoint } from '../route';
import {
  accountRefSchema,
  localCurrencySchema,
  partnerIdSchema,
  partyNameSchema,
} from './common';
import { definePartnerEvent } from './event';

const localAccountRequestSchema = z.object({
  holderId: idSchema,
  holderName: partyNameSchema,
  currency: localCurrencySchema,
});
export type LocalAccountRequest = z.infer<typeof localAccountRequestSchema>;

const localAccountSchema = z.object({
  /** A CBU or CVU for ARS; a CCI for PEN. */
  accountRef: accountRefSchema,
  alias: accountRefSchema.nullable(),
  bankName: partyNameSchema,
  holderName: partyNameSchema,
});
export type LocalAccount = z.infer<typeof localAccountSchema>;

const checkoutRequestSchema = z.object({
  id: idSchema,
  /** The local account that the payment is deposited into. */
  accountRef: accountRefSchema,
  currency: localCurrencySchema,
  amount: amountSchema,
  returnUrl: z.url(),
});
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;

export const partnerDepositRoutes = {
  openAccount: defineEndpoint({
    method: 'POST',
    path: '/local-accounts',
    summary:
      "Open the holder's account in a local currency, or return the existing one",
    body: localAccountRequestSchema,
    response: localAccountSchema,
  }),
  createCheckout: defineEndpoint({
    method: 'POST',
    path: '/checkouts',
    summary: 'Create a hosted payment page, or return the one with this id',
    body: checkoutRequestSchema,
    response: z.object({ url: z.url({ protocol: /^https?$/ }) }),
  }),
};

export const depositReceivedEvent = definePartnerEvent({
  type: 'deposit.received',
  summary: 'A bank transfer or a checkout has credited a local account',
  data: z
    .object({
      id: partnerIdSchema,
      accountRef: accountRefSchema,
      currency: localCurrencySchema,
      amount: amountSchema,
      senderName: partyNameSchema.nullable(),
    })
    .refine(
      ({ amount, currency }) => hasValidPrecision(amount, currency),
      '"amount" has more decimal places than "currency" allows',
    ),
});
