import { z } from 'zod';
import { Decimal, decimalSchema } from './amount';
import { createPageSchema, idSchema, pageQuerySchema } from './common';
import { defineRoute } from './route';
import { normalizePastedText } from './text';

export const BILL_COUNTRIES = ['AR', 'PE'] as const;
export const billCountrySchema = z.enum(BILL_COUNTRIES);
export type BillCountry = z.infer<typeof billCountrySchema>;

/** The only wallet that pays each country's bills and top-ups. */
export const BILL_CURRENCIES = { AR: 'ARS', PE: 'PEN' } as const;

export function isBillCountry(
  country: string | undefined,
): country is BillCountry {
  return BILL_COUNTRIES.some(billCountry => billCountry === country);
}

export const billerCategorySchema = z.enum([
  'electricity',
  'gas',
  'water',
  'internet',
  'taxes',
  'education',
  'insurance',
  'other',
]);
export type BillerCategory = z.infer<typeof billerCategorySchema>;

export const MAX_CUSTOMER_REF_LENGTH = 64;
const referenceLengthSchema = z.int().min(1).max(MAX_CUSTOMER_REF_LENGTH);

const referenceFormatSchema = z.object({
  characters: z.enum(['digits', 'alphanumeric']),
  minLength: referenceLengthSchema,
  maxLength: referenceLengthSchema,
});
export type ReferenceFormat = z.infer<typeof referenceFormatSchema>;

const REFERENCE_PATTERNS = { digits: /^\d+$/, alphanumeric: /^[A-Z\d]+$/ };
const REFERENCE_SEPARATOR_PATTERN = /[ ./\u2010-\u2015-]/g;

/** Returns the reference without separators and in upper case, or null if it does not fit `format`. */
export function normalizeCustomerRef(
  text: string,
  format: ReferenceFormat,
): string | null {
  const customerRef = normalizePastedText(text)
    .replace(REFERENCE_SEPARATOR_PATTERN, '')
    .toUpperCase();
  const isValid =
    REFERENCE_PATTERNS[format.characters].test(customerRef) &&
    customerRef.length >= format.minLength &&
    customerRef.length <= format.maxLength;
  return isValid ? customerRef : null;
}

export const amountBoundsSchema = z.object({
  minimumAmount: decimalSchema,
  maximumAmount: decimalSchema,
});
export type AmountBounds = z.infer<typeof amountBoundsSchema>;

export function findBoundsError(
  amount: string,
  { minimumAmount, maximumAmount }: AmountBounds,
): 'amount_too_small' | 'amount_too_large' | undefined {
  if (new Decimal(amount).lt(minimumAmount)) {
    return 'amount_too_small';
  }
  return new Decimal(amount).gt(maximumAmount) ? 'amount_too_large' : undefined;
}

export const billerSchema = z.object({
  id: idSchema,
  country: billCountrySchema,
  name: z.string(),
  category: billerCategorySchema,
  /** The area served, such as a town and its province. */
  region: z.string().nullable(),
  /** What the biller's invoices call the customer reference. */
  referenceLabel: z.string(),
  referenceFormat: referenceFormatSchema,
  /** The amount bounds apply to `entered` only. */
  amountMode: z.enum(['fetched', 'entered']),
  ...amountBoundsSchema.shape,
});
export type Biller = z.infer<typeof billerSchema>;

const billerMatchSchema = billerSchema.extend({ isRecent: z.boolean() });
export type BillerMatch = z.infer<typeof billerMatchSchema>;

const billerFilterSchema = z.object({
  country: billCountrySchema,
  q: z.string().trim().max(100).optional(),
  category: billerCategorySchema.optional(),
});
export type BillerFilter = z.infer<typeof billerFilterSchema>;

export const billerRoutes = {
  searchBillers: defineRoute({
    method: 'GET',
    path: '/billers',
    summary: "Search a country's billers; the holder's recent ones come first",
    access: 'holder',
    query: pageQuerySchema.extend(billerFilterSchema.shape),
    response: createPageSchema(billerMatchSchema),
  }),
};
