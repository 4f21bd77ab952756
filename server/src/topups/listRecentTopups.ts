import type { Topup } from '@orilla/contract/topups';
import type { Database } from '../database/tables';

const SCANNED_TOPUP_COUNT = 50;
const MAX_NUMBER_COUNT = 8;

/** Returns the latest top-up of each number, newest first, ignoring those that failed. */
export async function listRecentTopups(
  database: Database,
  profileId: string,
): Promise<Topup[]> {
  const topups = await database
    .selectFrom('topups')
    .innerJoin('transactions', 'transactions.id', 'topups.id')
    .select(['country', 'phone', 'carrier', 'topups.amount'])
    .where('topups.profileId', '=', profileId)
    .where('status', 'in', ['pending', 'completed'])
    .orderBy('topups.id', 'desc')
    .limit(SCANNED_TOPUP_COUNT)
    .execute();
  return topups
    .filter(
      topup => topup === topups.find(({ phone }) => phone === topup.phone),
    )
    .slice(0, MAX_NUMBER_COUNT);
}
