import { subHours } from 'date-fns/subHours';
import { systemClock } from '../../server/src/clock';
import type { Database } from '../../server/src/database/tables';
import { setPrices } from '../../server/src/rates/setPrices';
import type { PricedCurrency } from '../../server/src/rates/tables';
import { simulatePrices } from '../sandbox/rates/simulatePrices';

const HISTORY_HOURS = 366 * 24;
const HOURLY_HOURS = 31 * 24;

/** Inserts a year of invented prices up to now: hourly for the last month, and daily before it. */
export async function insertPriceHistory(database: Database): Promise<void> {
  const now = new Date();
  const rows = Array.from({ length: HISTORY_HOURS }, (_, index) => index + 1)
    .filter(hoursAgo => hoursAgo <= HOURLY_HOURS || hoursAgo % 24 === 0)
    .map(hoursAgo => subHours(now, hoursAgo))
    .flatMap(recordedAt =>
      Object.entries(simulatePrices(recordedAt)).map(
        ([currency, unitsPerEuro]) => ({
          currency: currency as PricedCurrency,
          unitsPerEuro,
          recordedAt,
        }),
      ),
    );
  await database.insertInto('priceHistory').values(rows).execute();
  await setPrices({ database, clock: systemClock }, simulatePrices(now));
}
