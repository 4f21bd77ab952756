import { amountSchema } from '@orilla/contract/amount';
import { timestampSchema } from '@orilla/contract/common';
import { currencySchema, STABLECOINS } from '@orilla/contract/currency';
import { defineRoute } from '@orilla/contract/route';
import { z } from 'zod';

const pricedCurrencySchema = currencySchema.exclude(['EUR']);

const rateListSchema = z.object({
  items: z.array(
    z.object({
      currency: pricedCurrencySchema,
      unitsPerEuro: z.string(),
      pinned: z.boolean(),
    }),
  ),
});
export type Rate = z.infer<typeof rateListSchema>['items'][number];

export const rateCalls = {
  getFeedPrice: defineRoute({
    method: 'GET',
    path: '/feeds/:feed/:currency',
    summary:
      "Read a stablecoin's price in units per euro from one of three market feeds",
    access: 'public',
    params: z.object({
      feed: z.enum(['low', 'middle', 'high']),
      currency: z.enum(STABLECOINS),
    }),
    response: z.object({ price: z.string(), time: timestampSchema }),
  }),
  listRates: defineRoute({
    method: 'GET',
    path: '/rates',
    summary: 'List the prices in units per euro',
    access: 'public',
    response: rateListSchema,
  }),
  pinRates: defineRoute({
    method: 'PUT',
    path: '/rates',
    summary: 'Pin prices in units per euro; they are in force on return',
    access: 'public',
    body: z.partialRecord(pricedCurrencySchema, amountSchema),
    response: rateListSchema,
  }),
  unpinRates: defineRoute({
    method: 'DELETE',
    path: '/rates',
    summary: 'Let the market prices move again',
    access: 'public',
    response: rateListSchema,
  }),
};
