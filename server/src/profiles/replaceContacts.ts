import { ApiError } from '@orilla/contract/errors';
import type { Profile } from '@orilla/contract/profile';
import type { Database } from '../database/tables';
import { updateSearchTerms } from '../holders/searchTerms';
import type { Ledger } from '../ledger/withLedger';
import { toProfile } from './getProfile';

export type ContactChanges = Partial<Pick<Profile, 'email' | 'phone'>>;

export async function isEmailTaken(
  database: Database,
  profileId: string,
  email: string,
): Promise<boolean> {
  const otherProfile = await database
    .selectFrom('profiles')
    .select('id')
    .where('email', '=', email)
    .where('id', '<>', profileId)
    .executeTakeFirst();
  return otherProfile !== undefined;
}

/** Sessions that have proved only the old or the new mailbox end; the others follow the address. */
async function moveSessions(
  database: Database,
  profileId: string,
  email: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where(({ and, or }) =>
      or([
        and({ profileId, stage: 'pin_required' }),
        and({ profileId: null, email }),
      ]),
    )
    .execute();
  await database
    .updateTable('sessions')
    .set({ email })
    .where('profileId', '=', profileId)
    .execute();
}

/** The caller has verified the new contacts. */
export async function replaceContacts(
  { database, live }: Ledger,
  profileId: string,
  changes: ContactChanges,
): Promise<Profile> {
  if (changes.email) {
    if (await isEmailTaken(database, profileId, changes.email)) {
      throw new ApiError('email_taken', '"email" belongs to another profile');
    }
    await moveSessions(database, profileId, changes.email);
  }
  const row = await database
    .updateTable('profiles')
    .set(changes)
    .where('id', '=', profileId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await updateSearchTerms(database, row);
  live.publish(profileId, { type: 'changed', paths: ['/profile'] });
  return toProfile(row);
}
