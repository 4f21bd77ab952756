import { z } from 'zod';
import { Decimal, decimalSchema } from '../amount';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { currencySchema } from '../currency';
import { defineRoute } from '../route';
import { createTypedDecimalSchema } from './typedDecimal';

export const MAX_UNAPPROVED_MOVE_PERCENT = '5';
export const PRICE_MOVE_WINDOW_HOURS = 24;

export const pricedCurrencySchema = currencySchema.exclude(['EUR']);
export const treasuryCurrencySchema = currencySchema.extract(['ARS', 'PEN']);
export type TreasuryCurrency = z.infer<typeof treasuryCurrencySchema>;

export const typedPriceSchema = createTypedDecimalSchema(6);
export const typedTradeAmountSchema = createTypedDecimalSchema(2);

export function getMovePercent(fromPrice: string, toPrice: string): Decimal {
  return new Decimal(toPrice).minus(fromPrice).times('100').div(fromPrice);
}

export function formatPriceMove(fromPrice: string, toPrice: string): string {
  const percent = getMovePercent(fromPrice, toPrice);
  const sign = percent.lt('0') ? '\u2212' : '+';
  return `${sign}${percent.abs().toFixed(2, Decimal.roundUp)}%`;
}

const currencyPositionSchema = z.object({
  currency: pricedCurrencySchema,
  /** Null until the currency's first price. */
  price: z
    .object({
      unitsPerEuro: decimalSchema,
      recordedAt: timestampSchema,
      expiresAt: timestampSchema,
    })
    .nullable(),
  priceStatus: z.enum(['current', 'expiring', 'stale']),
  /** What exchanges and recorded trades have left the house with. Negative when it is short. */
  exposure: decimalSchema,
  /** The size of the exposure in euros. */
  exposureEuroValue: decimalSchema,
  isOverLimit: z.boolean(),
});
export type CurrencyPosition = z.infer<typeof currencyPositionSchema>;

const priceChangeSchema = z.object({
  id: idSchema,
  currency: treasuryCurrencySchema,
  unitsPerEuro: decimalSchema,
  previousUnitsPerEuro: decimalSchema.nullable(),
  staffName: z.string(),
  approverName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type PriceChange = z.infer<typeof priceChangeSchema>;

const tradeSchema = z.object({
  currency: pricedCurrencySchema,
  side: z.enum(['bought', 'sold']),
  amount: typedTradeAmountSchema,
});
export type Trade = z.output<typeof tradeSchema>;

export const treasuryRoutes = {
  listPositions: defineRoute({
    method: 'GET',
    path: '/staff/treasury/positions',
    summary: "Read each currency's price and the house's exposure to it",
    access: 'staff',
    response: z.object({
      items: z.array(currencyPositionSchema),
      exposureLimit: decimalSchema,
    }),
  }),
  listPriceChanges: defineRoute({
    method: 'GET',
    path: '/staff/treasury/prices',
    summary: 'List the changes of treasury prices, newest first',
    access: 'staff',
    query: pageQuerySchema.extend({
      currency: treasuryCurrencySchema.optional(),
    }),
    response: createPageSchema(priceChangeSchema),
  }),
  setPrice: defineRoute({
    method: 'POST',
    path: '/staff/treasury/prices',
    summary: 'Set a treasury price, or request approval for a large move',
    access: 'staff',
    body: z.object({
      currency: treasuryCurrencySchema,
      unitsPerEuro: typedPriceSchema,
    }),
    /** `approvalId` is null when the price is already in force. */
    response: z.object({ approvalId: idSchema.nullable() }),
  }),
  recordTrade: defineRoute({
    method: 'POST',
    path: '/staff/treasury/trades',
    summary:
      "Request approval to record an outside trade that covers the house's exposure",
    access: 'staff',
    body: tradeSchema,
    response: z.object({ approvalId: idSchema }),
  }),
};
