import type { Locale } from '@orilla/contract/common';
import type { Currency } from '@orilla/contract/currency';
import type { NoticeFormatter } from '@orilla/contract/notices/defineNotice';
import { createMailFormatter } from '../notices/createMailFormatter';

interface Region {
  country: string;
  timeZone: string;
}

const CURRENCY_REGIONS: Partial<Record<Currency, Region>> = {
  ARS: { country: 'AR', timeZone: 'America/Argentina/Buenos_Aires' },
  PEN: { country: 'PE', timeZone: 'America/Lima' },
};

const DEFAULT_REGIONS: Record<Locale, Region> = {
  en: { country: 'IE', timeZone: 'UTC' },
  es: { country: 'ES', timeZone: 'UTC' },
};

/** A page runs no script, so it takes the reader's region from the payment's `currency`. */
export function createPageFormatter(
  locale: Locale,
  currency: Currency,
): NoticeFormatter {
  const { country, timeZone } =
    CURRENCY_REGIONS[currency] ?? DEFAULT_REGIONS[locale];
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
    timeZoneName: 'short',
  });
  return {
    ...createMailFormatter(locale, country),
    formatDateTime: timestamp => dateTimeFormat.format(new Date(timestamp)),
  };
}
