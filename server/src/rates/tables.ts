import type { Currency } from '@orilla/contract/currency';

/** The euro is the unit of every price, so it has no row. */
export type PricedCurrency = Exclude<Currency, 'EUR'>;

export interface PriceRow {
  currency: PricedCurrency;
  unitsPerEuro: string;
  recordedAt: Date;
}

export interface CurrentPriceRow extends PriceRow {
  /** The side of a quote that would add to a house exposure over its limit. */
  pausedSide: 'from' | 'to' | null;
}

declare module '../database/tables' {
  interface Tables {
    prices: CurrentPriceRow;
    priceHistory: PriceRow;
  }
}
