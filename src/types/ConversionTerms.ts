import type { Currency } from '@orilla/contract/currency';

export type ConversionSide = 'from' | 'to';

export type CurrencyPair = Record<ConversionSide, Currency>;

/** What the holder asked for. Equal currencies mean that nothing is converted. */
export interface ConversionTerms extends CurrencyPair {
  /** The side that `amount` fixes; the server quotes the other. */
  exactSide: ConversionSide;
  amount: string | null;
}
