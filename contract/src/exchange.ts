import { z } from 'zod';
import { amountSchema, decimalSchema } from './amount';
import { idSchema, timestampSchema } from './common';
import { currencySchema } from './currency';
import { defineRoute } from './route';
import { conversionSchema } from './transactions';

export const QUOTE_VALIDITY_SECONDS = 30;

const quoteSchema = conversionSchema.extend({
  id: idSchema,
  /** The `toAmount` of the request, which a send pays exactly. */
  targetAmount: decimalSchema.nullable(),
  expiresAt: timestampSchema,
  used: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

const quoteRequestSchema = z
  .object({
    from: currencySchema,
    to: currencySchema,
    fromAmount: amountSchema.optional(),
    toAmount: amountSchema.optional(),
  })
  .refine(request => request.from !== request.to, '"from" and "to" must differ')
  .refine(
    request =>
      (request.fromAmount === undefined) !== (request.toAmount === undefined),
    'Exactly one of "fromAmount" and "toAmount" is required',
  );
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

const exchangeSchema = conversionSchema.extend({
  id: idSchema,
  debitTransactionId: idSchema,
  creditTransactionId: idSchema,
});
export type Exchange = z.infer<typeof exchangeSchema>;

export const exchangeRoutes = {
  createQuote: defineRoute({
    method: 'POST',
    path: '/quotes',
    summary: 'Quote an exchange, valid once for 30 seconds',
    access: 'holder',
    body: quoteRequestSchema,
    response: quoteSchema,
  }),
  createExchange: defineRoute({
    method: 'POST',
    path: '/exchanges',
    summary: 'Execute a quote',
    access: 'holder',
    idempotent: true,
    body: z.object({ quoteId: idSchema }),
    response: exchangeSchema,
  }),
};
