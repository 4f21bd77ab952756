import { ApiError } from '@orilla/contract/errors';
import type { LocationReading } from '@orilla/contract/location';
import type { TransactionContext } from '../database/withTransaction';
import { findCountry } from './findCountry';

/** Records the holder's consent, and returns the country of the reading. */
export async function checkLocation(
  { database, clock }: TransactionContext,
  profileId: string,
  { location, locationConsent }: LocationReading,
): Promise<string> {
  if (!locationConsent) {
    throw new ApiError(
      'location_consent_required',
      '"locationConsent" must be true',
    );
  }
  await database
    .updateTable('profiles')
    .set({ locationConsentAt: clock.now() })
    .where('id', '=', profileId)
    .where('locationConsentAt', 'is', null)
    .execute();

  const country = findCountry(location);
  if (!country) {
    throw new ApiError('location_unknown', '"location" is in no country');
  }
  return country;
}
