import { USERNAME_RESERVATION_DAYS } from '@orilla/contract/usernames';
import { subDays } from 'date-fns/subDays';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/withLedger';

export async function findUsername(
  database: Database,
  profileId: string,
): Promise<string | null> {
  const row = await database
    .selectFrom('usernames')
    .select('username')
    .where('profileId', '=', profileId)
    .where('releasedAt', 'is', null)
    .executeTakeFirst();
  return row?.username ?? null;
}

export async function releaseUsername(
  { database, now }: Ledger,
  profileId: string,
): Promise<void> {
  await database
    .updateTable('usernames')
    .set({ releasedAt: now })
    .where('profileId', '=', profileId)
    .where('releasedAt', 'is', null)
    .execute();
}

/** Makes the usernames whose reservation has ended available to everyone. */
export async function purgeReleasedUsernames({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database
    .deleteFrom('usernames')
    .where('releasedAt', '<', subDays(clock.now(), USERNAME_RESERVATION_DAYS))
    .execute();
}
