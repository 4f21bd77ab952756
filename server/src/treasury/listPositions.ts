import { Decimal, toAmountString } from '@orilla/contract/amount';
import { isStablecoin } from '@orilla/contract/currency';
import {
  pricedCurrencySchema,
  type CurrencyPosition,
} from '@orilla/contract/staff/treasury';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { getPriceExpiry } from '../rates/getPrices';
import type { PriceRow } from '../rates/tables';

const EXPIRY_WARNING_HOURS = 24;

/** The house is the other side of every exchange, so it holds the opposite of the holders' total. */
async function getExposures(database: Database): Promise<Map<string, string>> {
  const { rows } = await sql<{ currency: string; exposure: string }>`
    select currency, sum(amount) as exposure
    from (
      select currency, -amount as amount from daily_volumes
      where type in ('exchange_in', 'exchange_out')
      union all
      select currency, amount from treasury_trades
    ) as movements
    group by currency`.execute(database);
  return new Map(rows.map(row => [row.currency, row.exposure]));
}

function getPriceStatus(
  { settings, clock }: ServerContext,
  price: PriceRow,
): CurrencyPosition['priceStatus'] {
  const expiresAt = getPriceExpiry(settings, price);
  if (expiresAt < clock.now()) {
    return 'stale';
  }
  const isExpiring = expiresAt < addHours(clock.now(), EXPIRY_WARNING_HOURS);
  return isExpiring && !isStablecoin(price.currency) ? 'expiring' : 'current';
}

export async function listPositions(
  context: ServerContext,
): Promise<CurrencyPosition[]> {
  const { database, settings } = context;
  const prices = await database.selectFrom('prices').selectAll().execute();
  const exposures = await getExposures(database);

  return pricedCurrencySchema.options.map(currency => {
    const price = prices.find(row => row.currency === currency) ?? null;
    const exposure = new Decimal(exposures.get(currency) ?? '0');
    const euroValue = price
      ? exposure.abs().div(price.unitsPerEuro)
      : new Decimal('0');
    return {
      currency,
      price: price && {
        unitsPerEuro: price.unitsPerEuro,
        recordedAt: price.recordedAt.toISOString(),
        expiresAt: getPriceExpiry(settings, price).toISOString(),
      },
      priceStatus: price ? getPriceStatus(context, price) : 'stale',
      exposure: toAmountString(exposure, currency),
      exposureEuroValue: toAmountString(euroValue, 'EUR'),
      isOverLimit: euroValue.gt(settings.HOUSE_EXPOSURE_LIMIT_EUR),
    };
  });
}

export async function countOutdatedPrices(
  context: ServerContext,
): Promise<number> {
  const positions = await listPositions(context);
  return positions.filter(({ priceStatus }) => priceStatus !== 'current')
    .length;
}

export async function countExposuresOverLimit(
  context: ServerContext,
): Promise<number> {
  const positions = await listPositions(context);
  return positions.filter(position => position.isOverLimit).length;
}
