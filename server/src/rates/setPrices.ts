import type { ServerContext } from '../context';
import { enqueueJob } from '../jobs/job';
import { fireAlertsJob } from '../rateAlerts/fireAlerts';
import type { PricedCurrency } from './tables';

/** Puts `prices`, in units per euro, in force for every process, and adds them to the history. */
export async function setPrices(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  prices: Partial<Record<PricedCurrency, string>>,
): Promise<void> {
  const recordedAt = clock.now();
  // Sorted, so that concurrent calls lock the rows in the same order.
  const rows = Object.entries(prices)
    .toSorted()
    .map(([currency, unitsPerEuro]) => ({
      currency: currency as PricedCurrency,
      unitsPerEuro,
      recordedAt,
    }));
  if (rows.length === 0) {
    return;
  }
  await database
    .with('history', query =>
      query
        .insertInto('priceHistory')
        .values(rows)
        .onConflict(conflict =>
          conflict
            .columns(['currency', 'recordedAt'])
            .doUpdateSet(({ ref }) => ({
              unitsPerEuro: ref('excluded.unitsPerEuro'),
            })),
        ),
    )
    .insertInto('prices')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('currency').doUpdateSet(({ ref }) => ({
        unitsPerEuro: ref('excluded.unitsPerEuro'),
        recordedAt,
      })),
    )
    .execute();
  await enqueueJob(database, fireAlertsJob, {});
}
