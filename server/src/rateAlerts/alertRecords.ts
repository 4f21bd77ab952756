import type { RateAlert } from '@orilla/contract/rateAlerts';
import type { Database } from '../database/tables';

export function listAlerts(
  database: Database,
  profileId: string,
): Promise<RateAlert[]> {
  return database
    .selectFrom('rateAlerts')
    .select(['id', 'base', 'counter', 'direction', 'targetRate'])
    .where('profileId', '=', profileId)
    .orderBy('id', 'desc')
    .execute();
}

/** Succeeds for an alert that has already fired. */
export async function deleteAlert(
  database: Database,
  profileId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('rateAlerts')
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .execute();
}
