import { fromZonedTime } from 'date-fns-tz';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { toIsoString } from './toIsoString';

export function toUtcDate(time: Date): string {
  return toIsoString(time).slice(0, 10);
}

/** `date` and the result are `YYYY-MM-DD`. */
export function addCalendarDays(date: string, dayCount: number): string {
  return toUtcDate(
    addMilliseconds(new Date(date), dayCount * millisecondsInDay),
  );
}

/** Returns the first instant of `date` in `timeZone`, also where clocks change at midnight. */
export function getDayStart(date: string, timeZone: string): Date {
  const previousDayEnd = `${addCalendarDays(date, -1)}T23:59:59.999`;
  return max([
    fromZonedTime(`${date}T00:00`, timeZone),
    addMilliseconds(fromZonedTime(previousDayEnd, timeZone), 1),
  ]);
}
