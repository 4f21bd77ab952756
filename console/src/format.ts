import {
  formatAmount,
  type AmountFormatOptions,
  type Separators,
} from '@orilla/contract/amountFormat';
import type { Currency } from '@orilla/contract/currency';

export const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' };

const numberParts = new Intl.NumberFormat().formatToParts(1_000_000.5);

function getNumberPart(type: Intl.NumberFormatPartTypes): string {
  return numberParts.find(part => part.type === type)?.value ?? '';
}

/** The separators of the browser's region. */
export const SEPARATORS: Separators = {
  decimalSeparator: getNumberPart('decimal'),
  groupingSeparator: getNumberPart('group'),
};

const dateTimeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});
const calendarDateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

export function formatMoney(
  amount: string,
  currency: Currency,
  options?: AmountFormatOptions,
): string {
  return formatAmount(amount, currency, SEPARATORS, options);
}

export function formatDateTime(timestamp: string): string {
  return dateTimeFormat.format(new Date(timestamp));
}

/** Formats a `YYYY-MM-DD` date as the same day in every time zone. */
export function formatCalendarDate(date: string): string {
  return calendarDateFormat.format(new Date(date));
}

/** Turns `wallet_frozen` into `Wallet frozen`. */
export function formatEnumValue(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}
