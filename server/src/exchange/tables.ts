import type { Currency } from '@orilla/contract/currency';

export interface ConversionColumns {
  fromCurrency: Currency;
  toCurrency: Currency;
  fromAmount: string;
  toAmount: string;
  rate: string;
}

export interface QuoteRow extends ConversionColumns {
  id: string;
  profileId: string;
  targetAmount: string | null;
  euroValue: string;
  expiresAt: Date;
}

export interface ExchangeRow extends ConversionColumns {
  id: string;
  profileId: string;
  utcDate: string;
  dailyVolume: string;
}

declare module '../database/tables' {
  interface Tables {
    quotes: QuoteRow;
    exchanges: ExchangeRow;
  }
}
