import { Decimal } from '@orilla/contract/amount';
import { sql } from 'kysely';
import type { ServerContext } from '../../../server/src/context';
import type { Database } from '../../../server/src/database/tables';
import { refreshMarketPrices } from '../../../server/src/rails/priceFeeds/refreshMarketPrices';
import { getLastKnownPrices } from '../../../server/src/rates/getPrices';
import { setPrices } from '../../../server/src/rates/setPrices';
import type { PricedCurrency } from '../../../server/src/rates/tables';
import type { Rate } from './contract';
import { simulatePrices } from './simulatePrices';

type Prices = Partial<Record<PricedCurrency, string>>;

export async function listRates(database: Database): Promise<Rate[]> {
  const rows = await database
    .selectFrom('prices')
    .leftJoin('sandbox.pinnedRates as pin', 'pin.currency', 'prices.currency')
    .select(['prices.currency', 'unitsPerEuro', 'pin.currency as pinned'])
    .orderBy('prices.currency')
    .execute();
  return rows.map(({ currency, unitsPerEuro, pinned }) => ({
    currency,
    unitsPerEuro: new Decimal(unitsPerEuro).toFixed(),
    pinned: pinned !== null,
  }));
}

/** Repeats the ARS and PEN prices, as staff would, so that neither goes stale. */
export async function renewTreasuryPrices(
  context: ServerContext,
): Promise<void> {
  await context.database.transaction().execute(async database => {
    // Without the lock, a price set meanwhile would be overwritten with the one read here.
    await sql`lock table prices in exclusive mode`.execute(database);
    const { ARS, PEN } = {
      ...simulatePrices(context.clock.now()),
      ...(await getLastKnownPrices(database)),
    };
    await setPrices({ ...context, database }, { ARS, PEN });
  });
}

export async function refreshRates(context: ServerContext): Promise<void> {
  await renewTreasuryPrices(context);
  await refreshMarketPrices(context);
}

export async function pinRates(
  context: ServerContext,
  prices: Prices,
): Promise<void> {
  for (const currency of Object.keys(prices) as PricedCurrency[]) {
    await context.database
      .insertInto('sandbox.pinnedRates')
      .values({ currency })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  await setPrices(context, prices);
}

export async function unpinRates(context: ServerContext): Promise<void> {
  await context.database.deleteFrom('sandbox.pinnedRates').execute();
  await refreshRates(context);
}
