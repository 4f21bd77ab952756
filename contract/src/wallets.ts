import { z } from 'zod';
import { decimalSchema } from './amount';
import { createPageSchema, idSchema, timestampSchema } from './common';
import { currencySchema } from './currency';
import { defineRoute } from './route';

export const walletStatusSchema = z.enum(['active', 'maintenance', 'frozen']);
export type WalletStatus = z.infer<typeof walletStatusSchema>;

export const walletSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  currency: currencySchema,
  balance: decimalSchema,
  heldAmount: decimalSchema,
  availableBalance: decimalSchema,
  /** The balance in the display currency at the last known price. */
  displayValue: decimalSchema.nullable(),
  status: walletStatusSchema,
  /** In the profile's locale. */
  statusMessage: z.string().nullable(),
  statusStartedAt: timestampSchema.nullable(),
  maintenanceEndsAt: timestampSchema.nullable(),
});
export type Wallet = z.infer<typeof walletSchema>;

const walletListSchema = createPageSchema(walletSchema).extend({
  displayCurrency: currencySchema,
  /** Null when a wallet with a balance has no known price. */
  totalValue: decimalSchema.nullable(),
});
export type WalletList = z.infer<typeof walletListSchema>;

export const walletRoutes = {
  listWallets: defineRoute({
    method: 'GET',
    path: '/wallets',
    summary: 'List the five wallets with their total value',
    access: 'holder',
    response: walletListSchema,
  }),
};
