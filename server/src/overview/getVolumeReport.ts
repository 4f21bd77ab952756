import { Decimal, sumDecimals, toAmountString } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import {
  VOLUME_DAY_COUNT,
  type Volume,
  type VolumeReport,
} from '@orilla/contract/staff/overview';
import type { TransactionType } from '@orilla/contract/transactions';
import { subHours } from 'date-fns/subHours';
import { toUtcDate } from '../calendar/calendarDates';
import type { ServerContext } from '../context';
import {
  getEuroValue,
  getLastKnownPrices,
  type Prices,
} from '../rates/getPrices';
import type { DailyVolumeRow } from './tables';

type Flow = Exclude<keyof Volume, 'transactionCount'>;

const FLOW_BY_TYPE: Record<TransactionType, Flow | null> = {
  deposit: 'moneyIn',
  transfer_in: 'moneyIn',
  refund: 'moneyIn',
  withdrawal: 'moneyOut',
  transfer_out: 'moneyOut',
  card_payment: 'moneyOut',
  atm: 'moneyOut',
  bill: 'moneyOut',
  topup: 'moneyOut',
  exchange_out: 'exchanged',
  exchange_in: 'exchanged',
  adjustment: null,
};

/** Keeps one leg of each exchange, which would otherwise count in both of its currencies. */
function convertToEuros(
  rows: DailyVolumeRow[],
  prices: Prices,
): DailyVolumeRow[] {
  return rows
    .filter(row => row.type !== 'exchange_in' && row.currency in prices)
    .map(row => ({
      ...row,
      amount: getEuroValue(prices, row.currency, row.amount),
    }));
}

function sumVolume(rows: DailyVolumeRow[], currency: Currency): Volume {
  function sumFlow(flow: Flow): string {
    const amounts = rows
      .filter(row => FLOW_BY_TYPE[row.type] === flow)
      .map(row => new Decimal(row.amount).abs());
    return toAmountString(sumDecimals(amounts), currency);
  }

  return {
    moneyIn: sumFlow('moneyIn'),
    moneyOut: sumFlow('moneyOut'),
    exchanged: sumFlow('exchanged'),
    transactionCount: rows.reduce((sum, row) => sum + row.transactionCount, 0),
  };
}

export async function getVolumeReport(
  { database, clock }: ServerContext,
  filter: { currency?: Currency },
): Promise<VolumeReport> {
  const now = clock.now();
  const utcDates = Array.from({ length: VOLUME_DAY_COUNT }, (_, daysAgo) =>
    toUtcDate(subHours(now, daysAgo * 24)),
  ).reverse();
  const storedRows = await database
    .selectFrom('dailyVolumes')
    .selectAll()
    .where('utcDate', 'in', utcDates)
    .where(({ and }) => and(filter))
    .execute();
  const rows = filter.currency
    ? storedRows
    : convertToEuros(storedRows, await getLastKnownPrices(database));

  const { currency = 'EUR' } = filter;
  return {
    currency,
    total: sumVolume(rows, currency),
    days: utcDates.map(utcDate => {
      const dayRows = rows.filter(row => row.utcDate === utcDate);
      return { utcDate, ...sumVolume(dayRows, currency) };
    }),
  };
}
