import { z } from 'zod';
import { amountSchema } from './amount';
import { confirmationSchema } from './auth';
import { createPageSchema, idSchema } from './common';
import { currencySchema } from './currency';
import { defineRoute } from './route';
import { transactionSchema } from './transactions';
import { recipientSchema } from './usernames';

/** An amount from the wallet of its currency, or a quote whose result is sent. */
const transferFundingSchema = z.union([
  z.strictObject({ currency: currencySchema, amount: amountSchema }),
  z.strictObject({ quoteId: idSchema }),
]);
export type TransferFunding = z.infer<typeof transferFundingSchema>;

export const instantTransferRoutes = {
  createInstantTransfer: defineRoute({
    method: 'POST',
    path: '/instant-transfers',
    summary: 'Send money to another holder, at once and with no fee',
    access: 'holder',
    idempotent: true,
    body: z.object({
      recipientId: idSchema,
      funding: transferFundingSchema,
      confirmation: confirmationSchema,
    }),
    response: transactionSchema,
  }),
  listRecentRecipients: defineRoute({
    method: 'GET',
    path: '/recipients',
    summary: 'List the holders to whom money was last sent by @name',
    access: 'holder',
    response: createPageSchema(recipientSchema),
  }),
};
