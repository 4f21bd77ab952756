import Big from 'big.js';
import { Decimal, toAmountString } from './amount';
import { DECIMAL_PLACES, type Currency } from './currency';

/** Two currencies and their prices in units per euro. */
export interface PricedPair {
  from: Currency;
  to: Currency;
  fromPrice: string;
  toPrice: string;
}

/** One `base` unit costs `rate` units of `counter`. */
export interface DisplayRate {
  base: string;
  counter: string;
  rate: string;
}

const MIN_RATE_DIGITS = 12;
const DISPLAY_RATE_DIGITS = 6;
const STORED_DECIMAL_PLACES = 8;

// The cost of a division grows with its places, and no currency needs more than these.
const FloorDecimal = createDecimal(STORED_DECIMAL_PLACES, Big.roundDown);
// Enough places for the rate of any `numeric(20, 8)` amount and prices.
const CeilingDecimal = createDecimal(60, Big.roundUp);

function createDecimal(
  divisionPlaces: number,
  roundingMode: Big.RoundingMode,
): Big.BigConstructor {
  return Object.assign(Big(), {
    strict: true,
    DP: divisionPlaces,
    RM: roundingMode,
  });
}

/** Converts at the exact ratio of the prices and rounds only the result down. */
export function convertAmount(fromAmount: string, pair: PricedPair): string {
  return toAmountString(
    new FloorDecimal(fromAmount).times(pair.toPrice).div(pair.fromPrice),
    pair.to,
  );
}

/** Keeps fractions of a cent, so that many small amounts add up towards a limit. */
export function toEuroValue(amount: string, unitsPerEuro: string): string {
  return new FloorDecimal(amount)
    .div(unitsPerEuro)
    .toFixed(STORED_DECIMAL_PLACES);
}

/** Returns the least amount that `convertAmount` turns into `targetAmount` or more. */
export function getRequiredFromAmount(
  targetAmount: string,
  pair: PricedPair,
): string {
  return new CeilingDecimal(targetAmount)
    .times(pair.fromPrice)
    .div(pair.toPrice)
    .toFixed(DECIMAL_PLACES[pair.from]);
}

/**
 * Returns the ratio of the prices, rounded up to enough significant digits that
 * `round_down(fromAmount × rate)` equals `convertAmount(fromAmount, pair)`.
 */
export function getQuoteRate(fromAmount: string, pair: PricedPair): string {
  const toAmount = convertAmount(fromAmount, pair);
  const ratio = new CeilingDecimal(pair.toPrice).div(pair.fromPrice);
  for (let digits = MIN_RATE_DIGITS; digits < ratio.c.length; digits++) {
    const rate = ratio.prec(digits);
    if (toAmountString(rate.times(fromAmount), pair.to) === toAmount) {
      return rate.toFixed();
    }
  }
  return ratio.toFixed();
}

/** Shortens a quote's rate, with the more valuable currency as the base. */
export function getDisplayRate(quote: {
  from: string;
  to: string;
  rate: string;
}): DisplayRate {
  const rate = new Decimal(quote.rate);
  return rate.gte('1')
    ? { base: quote.from, counter: quote.to, rate: shortenRate(rate) }
    : { base: quote.to, counter: quote.from, rate: shortenRate(rate.pow(-1)) };
}

export function shortenRate(rate: Decimal): string {
  return rate.prec(DISPLAY_RATE_DIGITS, Big.roundHalfUp).toFixed();
}
