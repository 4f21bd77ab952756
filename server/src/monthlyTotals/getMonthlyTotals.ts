import { Decimal, sumDecimals } from '@orilla/contract/amount';
import { DECIMAL_PLACES } from '@orilla/contract/currency';
import type {
  FlowCategory,
  MonthlyTotals,
  MonthlyTotalsQuery,
} from '@orilla/contract/monthlyTotals';
import { formatInTimeZone } from 'date-fns-tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { getDayStart } from '../calendar/calendarDates';
import type { ServerContext } from '../context';
import { getProfileRow } from '../profiles/getProfile';
import { getFlowCategory } from './getFlowCategory';
import { selectMonthlySums } from './selectMonthlySums';

const MONTH_COUNT = 12;

function listMonths(now: Date, timeZone: string): string[] {
  const currentMonth = parseISO(formatInTimeZone(now, timeZone, 'yyyy-MM'));
  return Array.from({ length: MONTH_COUNT }, (_, index) =>
    format(subMonths(currentMonth, index), 'yyyy-MM'),
  ).reverse();
}

export async function getMonthlyTotals(
  { database, clock }: ServerContext,
  profileId: string,
  { currency, timeZone }: MonthlyTotalsQuery,
): Promise<MonthlyTotals> {
  const { homeCountry } = await getProfileRow(database, profileId);
  const months = listMonths(clock.now(), timeZone);
  const monthStarts = months.map(month => getDayStart(`${month}-01`, timeZone));
  const sums = await selectMonthlySums(
    database,
    profileId,
    monthStarts,
    currency,
  );

  function getTotal(monthIndex: number, category: FlowCategory): string {
    const decimalPlaces = DECIMAL_PLACES[currency];
    const values = sums
      .filter(sum => sum.monthIndex === monthIndex)
      .filter(sum => getFlowCategory(sum, homeCountry) === category)
      .map(sum => sum.value);
    const total = sumDecimals(values).round(decimalPlaces, Decimal.roundHalfUp);
    return (category === 'received' ? total : total.neg()).toFixed(
      decimalPlaces,
    );
  }

  return {
    currency,
    months: months.map((month, index) => ({
      month,
      received: getTotal(index, 'received'),
      spent: getTotal(index, 'spent'),
      sentHome: getTotal(index, 'sentHome'),
    })),
  };
}
