import { Decimal, sumDecimals } from '@orilla/contract/amount';
import { DECIMAL_PLACES, type Currency } from '@orilla/contract/currency';
import type {
  FlowCategory,
  MonthlyTotals,
  MonthlyTotalsQuery,
} from '@orilla/contract/monthlyTotals';
import { formatInTimeZone } from 'date-fns-tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { sql } from 'kysely';
import { getDayStart } from '../calendar/calendarDates';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import { getProfileRow } from '../profiles/getProfile';
import { getLastKnownPrices, requirePrice } from '../rates/getPrices';
import { getPricesAt } from '../rates/getPricesAt';
import { getFlowCategory } from './getFlowCategory';

const MONTH_COUNT = 12;

interface DailySum extends Pick<
  TransactionRow,
  'type' | 'currency' | 'amount'
> {
  monthIndex: number;
  /** The end of the UTC day. */
  dayEnd: Date;
}

function listMonths(now: Date, timeZone: string): string[] {
  const currentMonth = parseISO(formatInTimeZone(now, timeZone, 'yyyy-MM'));
  return Array.from({ length: MONTH_COUNT }, (_, index) =>
    format(subMonths(currentMonth, index), 'yyyy-MM'),
  ).reverse();
}

async function selectDailySums(
  database: Database,
  profileId: string,
  monthStarts: Date[],
): Promise<DailySum[]> {
  const { rows } = await sql<DailySum>`
    select type, currency, sum(amount) as amount,
      width_bucket(created_at, ${monthStarts}::timestamptz[]) - 1 as month_index,
      date_bin('24 hours', created_at, 'epoch') + '24 hours' as day_end
    from transactions
    where profile_id = ${profileId} and created_at >= ${monthStarts[0]}
      and status = 'completed' and type not in ('exchange_out', 'exchange_in')
    group by type, currency, month_index, day_end`.execute(database);
  return rows;
}

/** Values each sum in `currency` at its day's closing prices, or today's if that day had none. */
async function addValues(
  database: Database,
  sums: DailySum[],
  currency: Currency,
): Promise<(DailySum & { value: Decimal })[]> {
  const dayEnds = new Set(sums.map(sum => sum.dayEnd.getTime()));
  const samples = await getPricesAt(
    database,
    Array.from(dayEnds, time => new Date(time)),
  );
  const closingPrices = new Map(
    samples.map(({ time, prices }) => [time.getTime(), prices]),
  );
  const currentPrices = await getLastKnownPrices(database);

  return sums.map(sum => {
    const amount = new Decimal(sum.amount);
    if (sum.currency === currency) {
      return { ...sum, value: amount };
    }
    const prices = {
      ...currentPrices,
      ...closingPrices.get(sum.dayEnd.getTime()),
    };
    const value = amount
      .times(requirePrice(prices, currency))
      .div(requirePrice(prices, sum.currency));
    return { ...sum, value };
  });
}

export async function getMonthlyTotals(
  { database, clock }: ServerContext,
  profileId: string,
  { currency, timeZone }: MonthlyTotalsQuery,
): Promise<MonthlyTotals> {
  const { homeCountry } = await getProfileRow(database, profileId);
  const months = listMonths(clock.now(), timeZone);
  const monthStarts = months.map(month => getDayStart(`${month}-01`, timeZone));
  const sums = await addValues(
    database,
    await selectDailySums(database, profileId, monthStarts),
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
