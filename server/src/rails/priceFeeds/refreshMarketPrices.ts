import { emptySchema } from '@orilla/contract/common';
import { STABLECOINS, type Stablecoin } from '@orilla/contract/currency';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/tables';
import { withTransaction } from '../../database/withTransaction';
import type { Job } from '../../jobs/job';
import { setPrices } from '../../rates/setPrices';
import type { PriceFeed } from './PriceFeed';
import { selectMarketPrice } from './selectMarketPrice';

export const refreshMarketPricesJob: Job = {
  name: 'refresh_market_prices',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

async function fetchCurrentPrice(
  { clock, logger, settings }: ServerContext,
  feed: PriceFeed,
): Promise<string | undefined> {
  const logFields = { feed: feed.name, currency: feed.currency };
  try {
    const { unitsPerEuro, observedAt = clock.now() } = await feed.fetchPrice();
    const ageSeconds = Math.abs(differenceInSeconds(clock.now(), observedAt));
    if (ageSeconds <= settings.MARKET_PRICE_MAX_AGE_SECONDS) {
      return unitsPerEuro;
    }
    logger.warn({ ...logFields, ageSeconds }, 'Price feed is stale');
  } catch (error) {
    // Only the message is logged: the request's URL can hold an API key.
    logger.warn({ ...logFields, cause: String(error) }, 'Price feed failed');
  }
  return undefined;
}

function selectLastPrice(database: Database, currency: Stablecoin) {
  return database
    .selectFrom('prices')
    .select('unitsPerEuro')
    .where('currency', '=', currency);
}

async function refreshPrice(
  context: ServerContext,
  currency: Stablecoin,
): Promise<void> {
  const feeds = context.rails.priceFeeds?.filter(
    feed => feed.currency === currency,
  );
  if (!feeds?.length) {
    return;
  }
  const lastRow = await selectLastPrice(
    context.database,
    currency,
  ).executeTakeFirst();
  const feedPrices = await Promise.all(
    feeds.map(feed => fetchCurrentPrice(context, feed)),
  );
  const price = selectMarketPrice({
    feedPrices: feedPrices.filter(feedPrice => feedPrice !== undefined),
    feedCount: feeds.length,
    lastPrice: lastRow?.unitsPerEuro,
  });
  if (!price) {
    context.logger.error({ currency, feedPrices }, 'Too few price feeds agree');
    return;
  }
  await withTransaction(context, async transaction => {
    const currentRow = await selectLastPrice(transaction.database, currency)
      .forUpdate()
      .executeTakeFirst();
    // A price that was set while the feeds were being read is newer than theirs.
    if (currentRow?.unitsPerEuro === lastRow?.unitsPerEuro) {
      await setPrices(transaction, { [currency]: price });
    }
  });
}

/** A currency whose feeds give no price keeps its last one until that is stale, which stops its quotes. */
export async function refreshMarketPrices(
  context: ServerContext,
): Promise<void> {
  await Promise.all(
    STABLECOINS.map(currency => refreshPrice(context, currency)),
  );
}
