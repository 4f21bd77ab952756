import { ApiError } from '@orilla/contract/errors';
import type { KycCheck } from '@orilla/contract/kyc';
import type { LocationReading } from '@orilla/contract/location';
import { secondsInHour } from 'date-fns/constants';
import { uuidv7 } from 'uuidv7';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { storeImage } from '../identityImages/imageStorage';
import {
  normalizePhotos,
  type IdentityPhotos,
} from '../identityImages/normalizePhotos';
import { withLedger } from '../ledger/withLedger';
import { checkLocation } from '../location/checkLocation';
import { getProfile } from '../profiles/getProfile';
import { copyStatusToProfile } from './copyStatusToProfile';
import { toKycCheck } from './toKycCheck';

export const MAX_SUBMISSIONS_PER_HOUR = 10;

async function assertCanSubmit(
  database: Database,
  profileId: string,
): Promise<void> {
  const { kycStatus } = await getProfile(database, profileId);
  if (kycStatus === 'pending' || kycStatus === 'approved') {
    throw new ApiError(
      'kyc_already_submitted',
      `"kycStatus" is already "${kycStatus}"`,
    );
  }
}

export async function submitCheck(
  context: ServerContext,
  profileId: string,
  reading: LocationReading,
  uploads: IdentityPhotos,
): Promise<KycCheck> {
  await consumeRateLimit(context, {
    name: 'identity checks per holder',
    subject: profileId,
    maxCount: MAX_SUBMISSIONS_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  const locationCountry = await checkLocation(context, profileId, reading);
  const photos = await normalizePhotos(uploads);

  return withLedger(context, [profileId], async ledger => {
    await assertCanSubmit(ledger.database, profileId);
    const check = await ledger.database
      .insertInto('kycChecks')
      .values({
        id: uuidv7(),
        profileId,
        passportImageId: await storeImage(ledger, profileId, photos.passport),
        selfieImageId: await storeImage(ledger, profileId, photos.selfie),
        locationCountry,
        status: 'pending',
        createdAt: ledger.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await copyStatusToProfile(ledger, check);
    return toKycCheck(check);
  });
}
