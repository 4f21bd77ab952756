import { Decimal } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import {
  findTargetError,
  MAX_ALERT_COUNT,
  type RateAlert,
  type RateAlertRequest,
} from '@orilla/contract/rateAlerts';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import { withLedger } from '../ledger/withLedger';
import { getPairRate } from '../rates/getPairRate';
import { getLastKnownPrices } from '../rates/getPrices';
import { listAlerts } from './alertRecords';

function buildAlert(request: RateAlertRequest, rate: string): RateAlert {
  const errorCode = findTargetError(request.targetRate, rate);
  if (errorCode) {
    throw new ApiError(
      errorCode,
      `"targetRate" must differ from the current rate of ${rate}, by a factor of at most 10`,
    );
  }
  const target = new Decimal(request.targetRate);
  return {
    ...request,
    id: uuidv7(),
    direction: target.gt(rate) ? 'above' : 'below',
    targetRate: target.toFixed(),
  };
}

/** Returns the existing alert when the request repeats one. */
export async function createAlert(
  context: ServerContext,
  profileId: string,
  request: RateAlertRequest,
): Promise<RateAlert> {
  const prices = await getLastKnownPrices(context.database);
  const alert = buildAlert(request, getPairRate(prices, request));

  return withLedger(context, [profileId], async ({ database }) => {
    const alerts = await listAlerts(database, profileId);
    const duplicate = alerts.find(
      ({ base, counter, targetRate }) =>
        base === alert.base &&
        counter === alert.counter &&
        targetRate === alert.targetRate,
    );
    if (duplicate) {
      return duplicate;
    }
    if (alerts.length >= MAX_ALERT_COUNT) {
      throw new ApiError(
        'alert_limit_reached',
        `A holder can have at most ${MAX_ALERT_COUNT} rate alerts`,
      );
    }
    await database
      .insertInto('rateAlerts')
      .values({ ...alert, profileId })
      .execute();
    return alert;
  });
}
