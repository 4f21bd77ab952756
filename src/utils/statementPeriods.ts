import type { StatementQuery } from '@orilla/contract/statements';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

const INTERVALS = {
  thisMonth: today => [startOfMonth(today), today],
  lastMonth: today => [
    startOfMonth(subMonths(today, 1)),
    endOfMonth(subMonths(today, 1)),
  ],
  threeMonths: today => [subMonths(today, 3), today],
  sixMonths: today => [subMonths(today, 6), today],
  lastYear: today => [
    startOfYear(subYears(today, 1)),
    endOfYear(subYears(today, 1)),
  ],
} satisfies Record<string, (today: Date) => [from: Date, to: Date]>;

export type PeriodPreset = keyof typeof INTERVALS;
export type StatementPeriod = Pick<StatementQuery, 'from' | 'to'>;

export const PERIOD_PRESETS = Object.keys(INTERVALS) as PeriodPreset[];

export function getPresetPeriod(preset: PeriodPreset): StatementPeriod {
  const [from, to] = INTERVALS[preset](new Date());
  return { from: format(from, 'yyyy-MM-dd'), to: format(to, 'yyyy-MM-dd') };
}
