import type { RecoveryRequest } from '@orilla/contract/recovery';
import { secondsInDay } from 'date-fns/constants';
import { uuidv7 } from 'uuidv7';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import { assertContactProof } from '../auth/contactProofs';
import { hashPin } from '../auth/pinHash';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { withTransaction } from '../database/withTransaction';
import { storeImage } from '../identityImages/imageStorage';
import {
  normalizePhotos,
  type IdentityPhotos,
} from '../identityImages/normalizePhotos';
import { requireMobilePhone } from '../profiles/requireMobilePhone';
import { getEmailTarget, getPhoneTarget } from './codeTargets';
import { eraseRecovery } from './recoveryRecords';

export const MAX_RECOVERIES_PER_DAY = 5;

/** A repeat after a lost reply would otherwise be reviewed twice, and rejected once. */
async function erasePendingDuplicates(
  database: Database,
  { accountEmail, email }: RecoveryRequest,
): Promise<void> {
  const duplicates = await database
    .selectFrom('recoveries')
    .selectAll()
    .where(({ and }) => and({ status: 'pending', accountEmail, email }))
    .forUpdate()
    .execute();
  for (const recovery of duplicates) {
    await eraseRecovery(database, recovery);
  }
}

/** A request for an unknown account is stored and reviewed too, so that nothing tells them apart. */
export async function submitRecovery(
  context: ServerContext,
  request: RecoveryRequest,
  uploads: IdentityPhotos,
): Promise<void> {
  const { accountEmail, email, locale } = request;
  const phone = requireMobilePhone(request.phone);
  assertContactProof(context, getEmailTarget(email), request.emailProof);
  assertContactProof(context, getPhoneTarget(email, phone), request.phoneProof);
  // A limit by `accountEmail` would let a third party exhaust the holder's requests.
  for (const subject of [email, phone]) {
    await consumeRateLimit(context, {
      name: 'recoveries per contact',
      subject,
      maxCount: MAX_RECOVERIES_PER_DAY,
      windowSeconds: secondsInDay,
    });
  }
  const { passport, selfie } = await normalizePhotos(uploads);
  const pinHash = await hashPin(context.settings, request.newPin);

  await withTransaction(context, async transaction => {
    const { database, clock } = transaction;
    await erasePendingDuplicates(database, request);
    const profile = await database
      .selectFrom('profiles')
      .select('id')
      .where('email', '=', accountEmail)
      .executeTakeFirst();
    const profileId = profile?.id ?? null;
    await database
      .insertInto('recoveries')
      .values({
        id: uuidv7(),
        profileId,
        accountEmail,
        email,
        phone,
        pinHash,
        locale,
        passportImageId: await storeImage(transaction, profileId, passport),
        selfieImageId: await storeImage(transaction, profileId, selfie),
        status: 'pending',
        createdAt: clock.now(),
      })
      .execute();
  });
}
