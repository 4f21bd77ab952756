import { isEuCountry } from '@orilla/contract/countries';
import { ApiError } from '@orilla/contract/errors';
import type { Iban } from '@orilla/contract/iban';
import type { LocationReading } from '@orilla/contract/location';
import { isEuPhone } from '@orilla/contract/phone';
import type { Profile } from '@orilla/contract/profile';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import { enqueueJob } from '../jobs/job';
import { withLedger } from '../ledger/withLedger';
import { checkLocation } from '../location/checkLocation';
import { getProfile } from '../profiles/getProfile';
import { requireRail } from '../rails/requireRail';
import { findLatestIban, toIban } from './findLatestIban';
import { submitIbanJob } from './submitIban';

function assertEligible(profile: Profile, locationCountry: string): void {
  if (profile.kycStatus !== 'approved') {
    throw new ApiError('kyc_required', '"kycStatus" must be "approved"');
  }
  if (!isEuPhone(profile.phone)) {
    throw new ApiError('phone_outside_eu', '"phone" is not an EU number');
  }
  if (!isEuCountry(locationCountry)) {
    throw new ApiError(
      'location_outside_eu',
      `"location" is in ${locationCountry}, outside the EU`,
      { country: locationCountry },
    );
  }
}

export async function requestIban(
  context: ServerContext,
  profileId: string,
  reading: LocationReading,
): Promise<Iban> {
  requireRail(context.rails.ibans, 'IBANs');
  const locationCountry = await checkLocation(context, profileId, reading);

  return withLedger(context, [profileId], async ({ database, live, now }) => {
    const latestIban = await findLatestIban(database, profileId);
    if (latestIban && latestIban.status !== 'closed') {
      return latestIban;
    }
    assertEligible(await getProfile(database, profileId), locationCountry);

    const row = await database
      .insertInto('ibans')
      .values({
        id: uuidv7(),
        profileId,
        status: 'requested',
        locationCountry,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await enqueueJob(database, submitIbanJob, { id: row.id });
    live.publish(profileId, { type: 'changed', paths: ['/iban'] });
    return toIban(row);
  });
}
