import type { Database } from '../database/tables';

/**
 * Forgets the holder's deposits that were seen but never became final. Suspense ignores a key that
 * is taken, so one that becomes final after the holder's erasure would otherwise be booked nowhere.
 */
export async function releaseUnreceivedKeys(
  database: Database,
  profileId: string,
): Promise<void> {
  const transactionIds = database
    .selectFrom('transactions')
    .select('id')
    .where('profileId', '=', profileId)
    .where('type', '=', 'deposit')
    .where('status', 'in', ['pending', 'failed'])
    .where('queued', '=', false);
  await database
    .deleteFrom('incomingDeposits')
    .where('transactionId', 'in', transactionIds)
    .execute();
}
