import { z } from 'zod';
import { decimalSchema } from '../amount';
import { CURRENCIES, currencySchema } from '../currency';
import { defineEndpoint } from '../route';

/** The operator's settlement accounts at the partner. */
export const partnerAccountSchema = z.enum(['AR', 'PE', 'bills', 'cards']);

export const partnerBalanceRoutes = {
  listBalances: defineEndpoint({
    method: 'GET',
    path: '/accounts/:account/balances',
    summary:
      "Read a settlement account's balance in each currency, without pending payments and card holds",
    params: z.object({ account: partnerAccountSchema }),
    response: z.object({
      items: z
        .array(z.object({ currency: currencySchema, amount: decimalSchema }))
        .max(CURRENCIES.length),
    }),
  }),
};
