import { Decimal } from '@orilla/contract/amount';
import { STABLECOINS } from '@orilla/contract/currency';
import {
  buildPath,
  type ParsedRouteInput,
  type RouteOutput,
} from '@orilla/contract/route';
import type { ServerContext } from '../../../server/src/context';
import type { FeedSettings } from '../../../server/src/rails/priceFeeds/settings';
import { rateCalls } from './contract';
import { simulatePrices } from './simulatePrices';
import { listRates } from './updateRates';

type FeedRoute = typeof rateCalls.getFeedPrice;

/** The median of the three feeds is the simulated or pinned price. */
const FEED_FACTORS = { low: '0.9995', middle: '1', high: '1.0005' };

export function listMarketFeeds(sandboxUrl: string): FeedSettings[] {
  return STABLECOINS.flatMap(currency =>
    Object.keys(FEED_FACTORS).map(feed => ({
      currency,
      url: sandboxUrl + buildPath(rateCalls.getFeedPrice, { feed, currency }),
      unit: 'units_per_euro',
      pricePointer: '/price',
      timePointer: '/time',
    })),
  );
}

export async function getFeedPrice(
  { database, clock }: ServerContext,
  { params: { feed, currency } }: ParsedRouteInput<FeedRoute>,
): Promise<RouteOutput<FeedRoute>> {
  const pinnedRate = (await listRates(database)).find(
    rate => rate.pinned && rate.currency === currency,
  );
  const price =
    pinnedRate?.unitsPerEuro ?? simulatePrices(clock.now())[currency];
  return {
    price: new Decimal(price).times(FEED_FACTORS[feed]).toFixed(),
    time: clock.now().toISOString(),
  };
}
