import { ApiError } from '@orilla/contract/errors';
import { uuidv7 } from 'uuidv7';
import type { Ledger } from '../ledger/withLedger';
import { releaseUsername } from './usernameRecords';

/** Counts the current username and the reserved ones, so that one holder cannot reserve many. */
const MAX_USERNAMES_PER_HOLDER = 4;

/** Usernames with which a holder could impersonate the operator. */
const FORBIDDEN_PATTERN =
  /(^|_)[o0]r[il1]{3}a|support|soporte|^(admin|ayuda|help|security|seguridad|staff)[\d_]*$/;

function createTakenError(): ApiError {
  return new ApiError('username_taken', 'The username is not available');
}

/** Releases the holder's current username. They may take back one that is reserved for them. */
export async function setUsername(
  ledger: Ledger,
  profileId: string,
  username: string,
): Promise<void> {
  if (FORBIDDEN_PATTERN.test(username)) {
    throw createTakenError();
  }
  await releaseUsername(ledger, profileId);
  await ledger.database
    .insertInto('usernames')
    .values({ id: uuidv7(), username, profileId })
    .onConflict(conflict =>
      conflict
        .column('username')
        .doUpdateSet({ releasedAt: null })
        .where('usernames.profileId', '=', profileId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createTakenError);

  const ownedRows = await ledger.database
    .selectFrom('usernames')
    .select('id')
    .where('profileId', '=', profileId)
    .execute();
  if (ownedRows.length > MAX_USERNAMES_PER_HOLDER) {
    throw new ApiError(
      'username_limit_reached',
      `A holder has at most ${MAX_USERNAMES_PER_HOLDER} current and reserved usernames`,
    );
  }
}
