import { Decimal } from '@orilla/contract/amount';
import { isStablecoin } from '@orilla/contract/currency';
import { sql } from 'kysely';
import type { ServerContext } from '../../../server/src/context';
import type { Database } from '../../../server/src/database/tables';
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

/** Moves the unpinned market prices, and repeats every other price so that none goes stale. */
export async function refreshRates(context: ServerContext): Promise<void> {
  await context.database.transaction().execute(async database => {
    // Without the lock, a price set meanwhile would be overwritten with the one read here.
    await sql`lock table prices in exclusive mode`.execute(database);
    const prices = simulatePrices(context.clock.now());
    for (const rate of await listRates(database)) {
      if (rate.pinned || !isStablecoin(rate.currency)) {
        prices[rate.currency] = rate.unitsPerEuro;
      }
    }
    await setPrices({ ...context, database }, prices);
  });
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
