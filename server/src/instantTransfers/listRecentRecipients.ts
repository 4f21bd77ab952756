import type { Recipient } from '@orilla/contract/usernames';
import type { Database } from '../database/tables';
import { findRecipients } from '../usernames/recipients';

const SCANNED_TRANSFER_COUNT = 100;
const MAX_RECIPIENT_COUNT = 8;

/** Most recent first. A holder who has since changed their username is left out. */
export async function listRecentRecipients(
  database: Database,
  profileId: string,
): Promise<Recipient[]> {
  const transfers = await database
    .selectFrom('instantTransfers')
    .select('usernameId')
    .where('profileId', '=', profileId)
    .orderBy('id', 'desc')
    .limit(SCANNED_TRANSFER_COUNT)
    .execute();
  const ids = transfers.map(transfer => transfer.usernameId);
  const matches = await findRecipients(database, 'id', ids);
  return matches
    .map(match => match.recipient)
    .sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id))
    .slice(0, MAX_RECIPIENT_COUNT);
}
