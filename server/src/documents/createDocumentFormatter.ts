import {
  formatAmount,
  type AmountFormatOptions,
} from '@orilla/contract/amountFormat';
import type { Locale } from '@orilla/contract/common';
import type { Currency } from '@orilla/contract/currency';
import { getSeparators, INTL_LOCALES } from '../notices/createMailFormatter';

export interface DocumentFormatter {
  /** Writes every decimal place, and a dash for an unknown amount. */
  formatAmount(
    amount: string | null,
    currency: Currency,
    options?: AmountFormatOptions,
  ): string;
  formatShortDate(time: Date): string;
  formatDate(time: Date): string;
  formatDateTime(time: Date): string;
  /** `date` is `YYYY-MM-DD`. */
  formatCalendarDate(date: string): string;
}

/** Numbers follow `residenceCountry`, where a document's readers are. */
export function createDocumentFormatter(
  { locale, timeZone }: { locale: Locale; timeZone: string },
  residenceCountry: string,
): DocumentFormatter {
  const separators = getSeparators(residenceCountry);

  function createFormat(
    options: Intl.DateTimeFormatOptions,
  ): (time: Date) => string {
    return new Intl.DateTimeFormat(INTL_LOCALES[locale], {
      timeZone,
      ...options,
    }).format;
  }

  const formatUtcDate = createFormat({ dateStyle: 'long', timeZone: 'UTC' });
  return {
    formatAmount: (amount, currency, options) =>
      amount === null
        ? '—'
        : formatAmount(amount, currency, separators, {
            precision: 'full',
            ...options,
          }),
    formatShortDate: createFormat({ dateStyle: 'medium' }),
    formatDate: createFormat({ dateStyle: 'long' }),
    formatDateTime: createFormat({
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
    formatCalendarDate: date => formatUtcDate(new Date(date)),
  };
}
