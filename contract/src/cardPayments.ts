import { z } from 'zod';
import { decimalSchema } from './amount';
import { cardProgramSchema } from './cardPrograms';
import { createLineSchema, idSchema, timestampSchema } from './common';
import { currencySchema } from './currency';

export const declineReasonSchema = z.enum([
  'card_inactive',
  'card_frozen',
  'card_blocked',
  'card_cancelled',
  'card_expired',
  'online_disabled',
  'cash_disabled',
  'abroad_disabled',
  'monthly_limit_exceeded',
  'identity_unverified',
  'account_locked',
  'pin_locked',
  'wallet_maintenance',
  'wallet_frozen',
  'account_in_debt',
  'insufficient_balance',
  'rate_unavailable',
]);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

export const cardChannelSchema = z.enum(['in_store', 'online', 'atm']);
export type CardChannel = z.infer<typeof cardChannelSchema>;

export const merchantSchema = z.object({
  name: createLineSchema(140),
  /** ISO 3166-1 alpha-2. */
  country: z.string().regex(/^[A-Z]{2}$/),
  /** The ISO 18245 merchant category code. */
  categoryCode: z.string().regex(/^\d{4}$/),
});
export type Merchant = z.infer<typeof merchantSchema>;

/** What a card adds to a transaction. */
export const cardPaymentSchema = z.object({
  cardId: idSchema,
  program: cardProgramSchema,
  last4: z.string().nullable(),
  merchant: merchantSchema,
  channel: cardChannelSchema,
  merchantAmount: decimalSchema,
  /** Any ISO 4217 code. */
  merchantCurrency: z.string(),
  billingAmount: decimalSchema,
  billingCurrency: currencySchema,
  /** Units of `merchantCurrency` for one of `billingCurrency`. Null if either amount is zero. */
  networkRate: decimalSchema.nullable(),
  /** Units of `billingCurrency` for one of the wallet's currency. */
  rate: decimalSchema,
  declineReason: declineReasonSchema.nullable(),
  holdExpiresAt: timestampSchema.nullable(),
  disputeTicketId: idSchema.nullable(),
});
export type CardPayment = z.infer<typeof cardPaymentSchema>;

const CATEGORY_CODE_PATTERNS = {
  airline: /^(3[0-2]\d\d|4511)$/,
  hotel: /^(3[5-9]\d\d|7011)$/,
  transport: /^(411[12]|4121|4131)$/,
  groceries: /^54\d\d$/,
  fuel: /^554[12]$/,
  dining: /^581[1-4]$/,
  cash: /^601[01]$/,
};
export type MerchantCategory = keyof typeof CATEGORY_CODE_PATTERNS | 'other';

export function getMerchantCategory({
  categoryCode,
}: Merchant): MerchantCategory {
  const [category = 'other'] =
    Object.entries(CATEGORY_CODE_PATTERNS).find(([, pattern]) =>
      pattern.test(categoryCode),
    ) ?? [];
  return category as MerchantCategory;
}
