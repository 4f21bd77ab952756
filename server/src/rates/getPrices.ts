import { Decimal } from '@orilla/contract/amount';
import { isStablecoin, type Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import { add } from 'date-fns/add';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { Settings } from '../settings';
import type { PriceRow } from './tables';

/** Units per euro. */
export type Prices = Partial<Record<Currency, string>>;

const EURO_VALUE_PLACES = 8;

function selectPrices(database: Database): Promise<PriceRow[]> {
  return database.selectFrom('prices').selectAll().execute();
}

function toPrices(rows: PriceRow[]): Prices {
  return {
    EUR: '1',
    ...Object.fromEntries(rows.map(row => [row.currency, row.unitsPerEuro])),
  };
}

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
  return toPrices(await selectPrices(database));
}

/** For quotes. Leaves out stale prices. */
export async function getFreshPrices({
  database,
  settings,
  clock,
}: Pick<ServerContext, 'database' | 'settings' | 'clock'>): Promise<Prices> {
  const rows = await selectPrices(database);
  return toPrices(
    rows.filter(row => getPriceExpiry(settings, row) >= clock.now()),
  );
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

/** Keeps fractions of a cent, so that many small amounts add up towards a limit. */
export function getEuroValue(
  prices: Prices,
  currency: Currency,
  amount: string,
): string {
  return new Decimal(amount)
    .div(requirePrice(prices, currency))
    .toFixed(EURO_VALUE_PLACES);
}
