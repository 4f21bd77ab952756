import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import type { TFunction } from 'i18next';
import { uses24HourClock } from 'react-native-localize';

/** Timestamps are ISO 8601 strings and are shown in the device's time zone. */
export interface DateFormat {
  /** `Today`, `5 Jan` or `5 Jan 2025`. */
  formatDay(timestamp: string): string;
  formatTime(timestamp: string): string;
  /** `Today, 09:12`. */
  formatDateTime(timestamp: string): string;
  /** `5 Jan 2027, 09:12`, for text that is read on a later day. */
  formatAbsoluteDateTime(timestamp: string): string;
  /** Formats `YYYY-MM-DD` as the same day in every time zone. */
  formatCalendarDate(date: string): string;
  /** `January 2027`, from `YYYY-MM`. */
  formatMonth(month: string): string;
  /** `Jan`, from `YYYY-MM` or a timestamp. */
  formatShortMonth(month: string): string;
}

export function createDateFormat(t: TFunction, language: string): DateFormat {
  const locale = language === 'es' ? es : enGB;

  function formatIso(isoText: string, pattern: string): string {
    return format(parseISO(isoText), pattern, { locale });
  }

  function formatDay(timestamp: string): string {
    const date = parseISO(timestamp);
    if (isToday(date)) {
      return t('today');
    }
    if (isYesterday(date)) {
      return t('yesterday');
    }
    if (isTomorrow(date)) {
      return t('tomorrow');
    }
    return formatIso(timestamp, isThisYear(date) ? 'd MMM' : 'd MMM y');
  }

  function formatTime(timestamp: string): string {
    return formatIso(timestamp, uses24HourClock() ? 'HH:mm' : 'h:mm\u00a0a');
  }

  return {
    formatDay,
    formatTime,
    formatDateTime: timestamp =>
      `${formatDay(timestamp)}, ${formatTime(timestamp)}`,
    formatAbsoluteDateTime: timestamp =>
      `${formatIso(timestamp, 'd MMM y')}, ${formatTime(timestamp)}`,
    formatCalendarDate: date => formatIso(date, 'PPP'),
    formatMonth: month => formatIso(month, 'LLLL y'),
    formatShortMonth: month => formatIso(month, 'LLL'),
  };
}
