import Big from 'big.js';
import { z } from 'zod';
import { DECIMAL_PLACES, type Currency } from './currency';

/** Decimal constructor that throws when it is given a JavaScript number. */
export const Decimal = Big();
Decimal.strict = true;
Decimal.DP = 40;
Decimal.RM = Big.roundDown;
export type Decimal = Big;

/** The integer digits that a `numeric(20, 8)` column holds. */
export const MAX_INTEGER_DIGITS = 12;

/** A signed decimal string, as the server answers amounts and rates. */
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

/** A positive decimal string, as a request gives an amount. */
export const amountSchema = z
  .string()
  .regex(
    new RegExp(`^(?=.*[1-9])\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,8})?$`),
    `Expected a positive decimal string with at most ${MAX_INTEGER_DIGITS} integer digits`,
  );

export function hasValidPrecision(amount: string, currency: Currency): boolean {
  const [, fraction = ''] = amount.split('.');
  return fraction.length <= DECIMAL_PLACES[currency];
}

/** Returns `value` with exactly the currency's decimal places, rounded towards zero. */
export function toAmountString(
  value: string | Decimal,
  currency: Currency,
): string {
  return new Decimal(value).toFixed(DECIMAL_PLACES[currency]);
}

export function sumDecimals(values: (string | Decimal)[]): Decimal {
  return values.reduce<Decimal>(
    (sum, value) => sum.plus(value),
    new Decimal('0'),
  );
}
