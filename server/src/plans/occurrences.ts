import type { PlanSchedule } from '@orilla/contract/plans';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays } from '../calendar/calendarDates';
import type { PlanRow } from './tables';

/** Daylight saving neither skips nor repeats this local time. */
const RUN_TIME = '09:00';

function isOccurrence({ frequency, day }: PlanSchedule, date: string): boolean {
  const midnight = parseISO(date);
  return frequency === 'weekly'
    ? getISODay(midnight) === day
    : midnight.getDate() === Math.min(day, getDaysInMonth(midnight));
}

export function getDueTime({ timeZone }: PlanSchedule, dueDate: string): Date {
  return fromZonedTime(`${dueDate}T${RUN_TIME}`, timeZone);
}

export function getNextRunTime({ schedule, dueDate }: PlanRow): Date | null {
  return schedule && dueDate ? getDueTime(schedule, dueDate) : null;
}

export function isRunDue(plan: PlanRow, now: Date): boolean {
  const runTime = getNextRunTime(plan);
  return runTime !== null && runTime <= now;
}

/** Returns the first occurrence that is due after `now` and whose date is later than `afterDate`. */
export function getNextDueDate(
  schedule: PlanSchedule,
  now: Date,
  afterDate: string | null,
): string {
  const today = formatInTimeZone(now, schedule.timeZone, 'yyyy-MM-dd');
  let date =
    afterDate && afterDate >= today ? addCalendarDays(afterDate, 1) : today;
  while (!isOccurrence(schedule, date) || getDueTime(schedule, date) <= now) {
    date = addCalendarDays(date, 1);
  }
  return date;
}
