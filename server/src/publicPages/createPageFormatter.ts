import { Decimal } from '@orilla/contract/amount';
import { formatAmount } from '@orilla/contract/amountFormat';
import type { Locale } from '@orilla/contract/common';
import type { Currency } from '@orilla/contract/currency';
import { getSeparators, INTL_LOCALES } from '../notices/createMailFormatter';
import type { PageReader } from './getPageReader';

interface Region {
  country: string;
  timeZone: string;
}

interface PageFormatter {
  /** Writes two decimal places or all of them. Three could be read as a thousands group. */
  formatAmount(amount: string, currency: Currency): string;
  formatDateTime(timestamp: string): string;
}

const CURRENCY_REGIONS: Partial<Record<Currency, Region>> = {
  ARS: { country: 'AR', timeZone: 'America/Argentina/Buenos_Aires' },
  PEN: { country: 'PE', timeZone: 'America/Lima' },
};

function getDefaultCountry(locale: Locale, region: Region | undefined): string {
  return locale === 'es' ? (region?.country ?? 'ES') : 'GB';
}

/** Numbers follow the reader's country. A request names no time zone, so that follows `pageCurrency`. */
export function createPageFormatter(
  { locale, country }: PageReader,
  pageCurrency: Currency,
): PageFormatter {
  const region = CURRENCY_REGIONS[pageCurrency];
  const separators = getSeparators(
    country ?? getDefaultCountry(locale, region),
  );
  const dateTimeFormat = new Intl.DateTimeFormat(INTL_LOCALES[locale], {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone: region?.timeZone ?? 'UTC',
    timeZoneName: 'short',
  });
  return {
    formatAmount: (amount, currency) =>
      formatAmount(amount, currency, separators, {
        precision: new Decimal(amount).round(2).eq(amount) ? 'trimmed' : 'full',
      }),
    formatDateTime: timestamp => dateTimeFormat.format(new Date(timestamp)),
  };
}
