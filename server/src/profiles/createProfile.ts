import { ApiError } from '@orilla/contract/errors';
import type { Profile } from '@orilla/contract/profile';
import { uuidv7 } from 'uuidv7';
import { hashPin } from '../auth/pinHash';
import type { ServerContext } from '../context';
import { updateSearchTerms } from '../holders/searchTerms';
import { createWallets } from '../wallets/createWallets';
import { toProfile } from './getProfile';

/** The caller has verified `email` and `phone`. */
export type NewProfile = Pick<
  Profile,
  | 'email'
  | 'phone'
  | 'fullName'
  | 'birthDate'
  | 'residenceCountry'
  | 'homeCountry'
  | 'locale'
> & { pin: string };

export async function createProfile(
  { database, clock, settings }: ServerContext,
  { pin, ...details }: NewProfile,
): Promise<Profile> {
  const hash = await hashPin(settings, pin);
  return database.transaction().execute(async transaction => {
    const row = await transaction
      .insertInto('profiles')
      .values({ ...details, id: uuidv7(), createdAt: clock.now() })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) {
      throw new ApiError(
        'profile_exists',
        'This e-mail address already has a profile',
      );
    }
    await transaction
      .insertInto('pins')
      .values({ profileId: row.id, hash })
      .execute();
    await createWallets(transaction, row.id);
    await updateSearchTerms(transaction, row);
    await transaction
      .updateTable('sessions')
      .set({ profileId: row.id, stage: 'pin_required' })
      .where('email', '=', row.email)
      .where('profileId', 'is', null)
      .execute();
    return toProfile(row);
  });
}
