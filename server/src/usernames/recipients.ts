import { ApiError } from '@orilla/contract/errors';
import type { Recipient } from '@orilla/contract/usernames';
import type { Database } from '../database/tables';
import { shortenName } from '../profiles/shortenName';

export interface RecipientMatch {
  profileId: string;
  /** What a sender may see. */
  recipient: Recipient;
}

type RecipientKey = 'id' | 'username';

/** Leaves out released usernames. */
export async function findRecipients(
  database: Database,
  key: RecipientKey,
  values: string[],
): Promise<RecipientMatch[]> {
  const rows = await database
    .selectFrom('usernames')
    .innerJoin('profiles', 'profiles.id', 'usernames.profileId')
    .select([
      'usernames.id',
      'username',
      'profiles.id as profileId',
      'fullName',
      'kycStatus',
    ])
    .where(({ eb, fn, val }) =>
      eb(`usernames.${key}`, '=', fn.any(val(values))),
    )
    .where('releasedAt', 'is', null)
    .execute();
  return rows.map(({ id, username, profileId, fullName, kycStatus }) => ({
    profileId,
    recipient: {
      id,
      username,
      shortName: shortenName(fullName),
      isVerified: kycStatus === 'approved',
    },
  }));
}

/** Refuses a username that nobody has, and the sender's own. */
export async function getRecipient(
  database: Database,
  senderId: string,
  key: RecipientKey,
  value: string,
): Promise<RecipientMatch> {
  const [match] = await findRecipients(database, key, [value]);
  if (!match) {
    throw new ApiError('recipient_not_found', 'No holder has this username');
  }
  if (match.profileId === senderId) {
    throw new ApiError('recipient_is_sender', "The username is the sender's");
  }
  return match;
}
