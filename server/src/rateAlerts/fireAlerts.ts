import { emptySchema } from '@orilla/contract/common';
import { CURRENCIES } from '@orilla/contract/currency';
import { rateAlertRoutes } from '@orilla/contract/rateAlerts';
import { rateHistoryRoutes } from '@orilla/contract/rateHistory';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import {
  withTransaction,
  type PublishingTransaction,
} from '../database/withTransaction';
import type { Job } from '../jobs/job';
import { sendNotice } from '../notices/sendNotice';
import { getPairRate } from '../rates/getPairRate';
import {
  listPriceRows,
  toQuotablePrices,
  type Prices,
} from '../rates/getPrices';
import type { RateAlertRow } from './tables';

const BATCH_SIZE = 200;
const CHANGED_PATHS = [
  rateAlertRoutes.listAlerts.path,
  rateHistoryRoutes.getRateHistory.path,
];

/** Enqueued with every new price. */
export const fireAlertsJob: Job = {
  name: 'fire_rate_alerts',
  payloadSchema: emptySchema,
};

/** Reads one index range for each pair and direction, which holds only the reached targets. */
async function deleteReachedAlerts(
  database: Database,
  prices: Prices,
): Promise<RateAlertRow[]> {
  const currencies = CURRENCIES.filter(currency => prices[currency]);
  const pairs = currencies
    .flatMap(base => currencies.map(counter => ({ base, counter })))
    .filter(({ base, counter }) => base !== counter)
    .map(pair => ({ ...pair, rate: getPairRate(prices, pair) }));
  const { rows } = await sql<RateAlertRow>`
    delete from rate_alerts
    where id = any (array(
      select reached.id
      from json_to_recordset(${JSON.stringify(pairs)}) as pair (base text, counter text, rate numeric),
        lateral (values ('above', 0, rate), ('below', rate, 'infinity')) as side (direction, low, high),
        lateral (
          select id from rate_alerts
          where base = pair.base and counter = pair.counter and direction = side.direction
            and target_rate between low and high
          order by target_rate
          limit ${BATCH_SIZE}
          for update skip locked
        ) as reached
      limit ${BATCH_SIZE}
    ))
    returning *`.execute(database);
  return rows;
}

/** An alert's deletion and its notice commit together, so it fires once. Returns their count. */
async function fireBatch(transaction: PublishingTransaction): Promise<number> {
  const prices = toQuotablePrices(
    transaction,
    await listPriceRows(transaction.database),
  );
  const alerts = await deleteReachedAlerts(transaction.database, prices);
  for (const { profileId, base, counter, direction, targetRate } of alerts) {
    await sendNotice(transaction, profileId, {
      kind: 'rate_reached',
      base,
      counter,
      direction,
      targetRate,
      rate: getPairRate(prices, { base, counter }),
    });
    transaction.live.publish(profileId, {
      type: 'changed',
      paths: CHANGED_PATHS,
    });
  }
  return alerts.length;
}

export async function fireAlerts(context: ServerContext): Promise<void> {
  let firedCount: number;
  do {
    firedCount = await withTransaction(context, fireBatch);
  } while (firedCount === BATCH_SIZE);
}
