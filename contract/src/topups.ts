import { z } from 'zod';
import { amountSchema, decimalSchema } from './amount';
import {
  amountBoundsSchema,
  billCountrySchema,
  isBillCountry,
  type BillCountry,
} from './billers';
import { topupDetailsSchema } from './billReceipts';
import { paymentApprovalSchema } from './bills';
import { createLineSchema, createPageSchema } from './common';
import { normalizePhone, parsePhone } from './phone';
import { defineRoute } from './route';
import { transactionSchema } from './transactions';

const carrierSchema = z.object({
  country: billCountrySchema,
  name: z.string(),
  suggestedAmounts: z.array(decimalSchema),
  ...amountBoundsSchema.shape,
});
export type Carrier = z.infer<typeof carrierSchema>;

const topupSchema = topupDetailsSchema.extend({
  country: billCountrySchema,
  amount: decimalSchema,
});
export type Topup = z.infer<typeof topupSchema>;

export const topupRequestSchema = z.object({
  /** As typed. Without a calling code it is read as a number of the home country. */
  phone: createLineSchema(40),
  carrier: createLineSchema(40),
  amount: amountSchema,
});
export type TopupRequest = z.infer<typeof topupRequestSchema>;

/** Returns null unless `text` is a mobile number of Argentina or Peru. */
export function parseTopupPhone(
  text: string,
  defaultCountry: BillCountry,
): Pick<Topup, 'phone' | 'country'> | null {
  const phone = normalizePhone(text, defaultCountry);
  if (!phone) {
    return null;
  }
  const country = parsePhone(phone)?.country;
  return isBillCountry(country) ? { phone, country } : null;
}

export const topupRoutes = {
  listCarriers: defineRoute({
    method: 'GET',
    path: '/carriers',
    summary: 'List the mobile carriers of both countries, with their amounts',
    access: 'holder',
    response: createPageSchema(carrierSchema),
  }),
  listRecentTopups: defineRoute({
    method: 'GET',
    path: '/topups/recent',
    summary: 'List the latest top-up of each recent number',
    access: 'holder',
    response: createPageSchema(topupSchema),
  }),
  createTopup: defineRoute({
    method: 'POST',
    path: '/topups',
    summary: 'Top up a mobile number, exchanging first if a quote is given',
    access: 'holder',
    idempotent: true,
    body: topupRequestSchema.extend(paymentApprovalSchema.shape),
    response: transactionSchema,
  }),
};
