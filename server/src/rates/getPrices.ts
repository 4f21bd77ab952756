import { isStablecoin, type Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import { toEuroValue } from '@orilla/contract/exchangeMath';
import { add } from 'date-fns/add';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { Settings } from '../settings';
import type { CurrentPriceRow, PriceRow } from './tables';

/** Units per euro. */
export type Prices = Partial<Record<Currency, string>>;

/** The SQL expression for the last known `Prices`. */
export const PRICES_JSON_SQL = `(
  select json_object_agg(currency, units_per_euro::text)
  from (select currency, units_per_euro from prices union all select 'EUR', 1) as price
)`;

export function getPriceExpiry(settings: Settings, price: PriceRow): Date {
  return add(
    price.recordedAt,
    isStablecoin(price.currency)
      ? { seconds: settings.MARKET_PRICE_MAX_AGE_SECONDS }
      : { hours: settings.TREASURY_PRICE_MAX_AGE_HOURS },
  );
}

/** For valuations, which a stale price must not block. */
export async function getLastKnownPrices(database: Database): Promise<Prices> {
  const { prices } = await database
    .selectNoFrom(sql.raw<Prices>(PRICES_JSON_SQL).as('prices'))
    .executeTakeFirstOrThrow();
  return prices;
}

export function listPriceRows(database: Database): Promise<CurrentPriceRow[]> {
  return database.selectFrom('prices').selectAll().execute();
}

/** For quotes and alerts. Leaves out stale prices, and those paused for their side of `pair`. */
export function toQuotablePrices(
  { settings, clock }: Pick<ServerContext, 'settings' | 'clock'>,
  rows: CurrentPriceRow[],
  pair?: { from: Currency; to: Currency },
): Prices {
  const prices: Prices = { EUR: '1' };
  for (const row of rows) {
    const isPaused = row.pausedSide && pair?.[row.pausedSide] === row.currency;
    if (!isPaused && getPriceExpiry(settings, row) >= clock.now()) {
      prices[row.currency] = row.unitsPerEuro;
    }
  }
  return prices;
}

export function requirePrice(prices: Prices, currency: Currency): string {
  const price = prices[currency];
  if (!price) {
    throw new ApiError('rate_unavailable', `${currency} has no current price`, {
      currency,
    });
  }
  return price;
}

export function getEuroValue(
  prices: Prices,
  currency: Currency,
  amount: string,
): string {
  return toEuroValue(amount, requirePrice(prices, currency));
}
