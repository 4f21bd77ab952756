import { z } from 'zod';
import { amountSchema } from './amount';
import { currencySchema, networkSchema } from './currency';
import { defineRoute } from './route';

const depositInstructionsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('iban'),
    holderName: z.string(),
    iban: z.string(),
    bic: z.string(),
    /** Required for the operator's collection account; null for the holder's own IBAN. */
    reference: z.string().nullable(),
  }),
  z.object({
    kind: z.enum(['ar_cbu', 'pe_cci']),
    holderName: z.string(),
    bankName: z.string(),
    accountRef: z.string(),
    alias: z.string().nullable(),
  }),
  z.object({
    kind: z.literal('crypto'),
    network: networkSchema,
    address: z.string(),
  }),
]);
export type DepositInstructions = z.infer<typeof depositInstructionsSchema>;

const checkoutSchema = z.object({
  url: z.url(),
  /** The checkout navigates here when it ends, with `?result=paid` or `?result=cancelled`. */
  returnUrl: z.url(),
});
export type Checkout = z.infer<typeof checkoutSchema>;

export const depositRoutes = {
  getDepositInstructions: defineRoute({
    method: 'GET',
    path: '/deposit-instructions',
    summary:
      "Read the account or address that credits one of the holder's wallets",
    access: 'holder',
    query: z.object({
      currency: currencySchema,
      network: networkSchema.optional(),
    }),
    response: depositInstructionsSchema,
  }),
  createCheckout: defineRoute({
    method: 'POST',
    path: '/checkouts',
    summary: 'Start a local checkout for an ARS or PEN deposit',
    access: 'holder',
    idempotent: true,
    body: z.object({
      currency: currencySchema.extract(['ARS', 'PEN']),
      amount: amountSchema,
    }),
    response: checkoutSchema,
  }),
};
