import { uuidv7 } from 'uuidv7';
import type { ChainContext } from './ChainContext';
import type { ChainAlertDetails } from './tables';

/** Does nothing if an alert with `key` was raised before, even if it is resolved. */
export async function raiseAlert(
  {
    database,
    clock,
    logger,
    network,
  }: Pick<ChainContext, 'database' | 'clock' | 'logger' | 'network'>,
  key: string,
  details: ChainAlertDetails,
): Promise<void> {
  const alert = await database
    .insertInto('chainAlerts')
    .values({ id: uuidv7(), network, key, details, createdAt: clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (alert) {
    logger.error(
      { network, alertId: alert.id, kind: details.kind },
      'Signing is stopped until the chain alert is resolved',
    );
  }
}

export async function hasOpenAlert({
  database,
  network,
}: ChainContext): Promise<boolean> {
  const alert = await database
    .selectFrom('chainAlerts')
    .select('id')
    .where('network', '=', network)
    .where('resolvedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return alert !== undefined;
}
