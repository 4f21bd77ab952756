import {
  formatAmount,
  formatRateValue,
  type Separators,
} from '@orilla/contract/amountFormat';
import type { Locale } from '@orilla/contract/common';
import type { NoticeFormatter } from '@orilla/contract/notices/defineNotice';

/** English dates put the day first, as the app's do. */
export const INTL_LOCALES: Record<Locale, string> = { en: 'en-GB', es: 'es' };

export function getSeparators(country: string): Separators {
  const { language } = new Intl.Locale(`und-${country}`).maximize();
  const sample = new Intl.NumberFormat(`${language}-${country}`).format(0.5);
  return sample.includes(',')
    ? { decimalSeparator: ',', groupingSeparator: '.' }
    : { decimalSeparator: '.', groupingSeparator: ',' };
}

/** The phone's region and time zone are unknown here, so mail uses `residenceCountry` and UTC. */
export function createMailFormatter(
  locale: Locale,
  residenceCountry: string,
): NoticeFormatter {
  const separators = getSeparators(residenceCountry);
  const dateTimeFormat = new Intl.DateTimeFormat(INTL_LOCALES[locale], {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return {
    formatAmount: (amount, currency) =>
      formatAmount(amount, currency, separators),
    formatRateValue: rate => formatRateValue(rate, separators),
    formatDateTime: timestamp =>
      `${dateTimeFormat.format(new Date(timestamp))} UTC`,
  };
}
