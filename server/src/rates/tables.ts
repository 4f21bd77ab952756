import type { Currency } from '@orilla/contract/currency';

/** The euro is the unit of every price, so it has no row. */
export type PricedCurrency = Exclude<Currency, 'EUR'>;

export interface PriceRow {
  currency: PricedCurrency;
  unitsPerEuro: string;
  recordedAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    prices: PriceRow;
    priceHistory: PriceRow;
  }
}
