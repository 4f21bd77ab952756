import { Decimal } from '@orilla/contract/amount';
import type {
  RateHistory,
  RateHistoryQuery,
  RateRange,
} from '@orilla/contract/rateHistory';
import { subMinutes } from 'date-fns/subMinutes';
import type { ServerContext } from '../context';
import { getPairRate } from '../rates/getPairRate';
import { getLastKnownPrices, requirePrice } from '../rates/getPrices';
import { getPricesAt } from '../rates/getPricesAt';

const SAMPLING: Record<RateRange, { stepMinutes: number; stepCount: number }> =
  {
    day: { stepMinutes: 15, stepCount: 96 },
    week: { stepMinutes: 2 * 60, stepCount: 84 },
    month: { stepMinutes: 6 * 60, stepCount: 120 },
    year: { stepMinutes: 24 * 60, stepCount: 365 },
  };

function listSampleTimes(range: RateRange, now: Date): Date[] {
  const { stepMinutes, stepCount } = SAMPLING[range];
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    subMinutes(now, index * stepMinutes),
  );
}

function getChangePercent(firstRate: string, lastRate: string): string {
  return new Decimal(lastRate)
    .minus(firstRate)
    .times('100')
    .div(firstRate)
    .round(2, Decimal.roundHalfUp)
    .toFixed(2);
}

export async function getRateHistory(
  { database, clock }: ServerContext,
  { from, to, range }: RateHistoryQuery,
): Promise<RateHistory> {
  const currentPrices = await getLastKnownPrices(database);
  const pair = new Decimal(requirePrice(currentPrices, from)).lte(
    requirePrice(currentPrices, to),
  )
    ? { base: from, counter: to }
    : { base: to, counter: from };
  const rate = getPairRate(currentPrices, pair);

  const samples = await getPricesAt(
    database,
    listSampleTimes(range, clock.now()),
  );
  const points = samples
    .filter(({ prices }) => prices[from] && prices[to])
    .map(({ time, prices }) => ({
      time: time.toISOString(),
      rate: getPairRate(prices, pair),
    }));
  const sortedRates = points
    .map(point => point.rate)
    .sort((left, right) => new Decimal(left).cmp(right));
  return {
    ...pair,
    range,
    rate,
    lowestRate: sortedRates[0] ?? rate,
    highestRate: sortedRates.at(-1) ?? rate,
    changePercent: getChangePercent(points[0]?.rate ?? rate, rate),
    points,
  };
}
