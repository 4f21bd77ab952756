import { CURRENCIES } from '@orilla/contract/currency';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Prices } from './getPrices';

/** Returns the prices that were in force at each of `times`, with one index lookup a price. */
export async function getPricesAt(
  database: Database,
  times: Date[],
): Promise<{ time: Date; prices: Prices }[]> {
  const { rows } = await sql<{ time: Date; prices: Prices | null }>`
    select time, (
      select json_object_agg(each_currency, units_per_euro::text)
      from unnest(${CURRENCIES}::text[]) as each_currency, lateral (
        select units_per_euro from price_history
        where currency = each_currency and recorded_at <= time
        order by recorded_at desc
        limit 1
      ) as recorded
    ) as prices
    from unnest(${times}::timestamptz[]) as time
    order by time`.execute(database);
  return rows.map(({ time, prices }) => ({
    time,
    prices: { ...prices, EUR: '1' },
  }));
}
