import { ApiError } from '@orilla/contract/errors';
import type { PersonalDetails } from '@orilla/contract/profile';
import { recordAudit } from '../audit/recordAudit';
import type { ServerContext } from '../context';
import { withLedger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import { assertAdult } from '../profiles/assertAdult';
import { getProfileRow } from '../profiles/getProfile';
import type { StaffSession } from '../staff/StaffSession';
import { assertHolderExists } from './assertHolderExists';
import { updateSearchTerms } from './searchTerms';

/** The name and the date of birth of an approved identity are those of its passport, so they are final. */
export async function correctDetails(
  context: ServerContext,
  session: StaffSession,
  profileId: string,
  details: PersonalDetails,
): Promise<void> {
  assertAdult(details.birthDate, context.clock.now());

  await withLedger(context, [profileId], async ledger => {
    await assertHolderExists(ledger.database, profileId);
    const profile = await getProfileRow(ledger.database, profileId);
    if (
      profile.kycStatus === 'approved' &&
      (details.fullName !== profile.fullName ||
        details.birthDate !== profile.birthDate)
    ) {
      throw new ApiError(
        'conflict',
        '"fullName" and "birthDate" cannot change once the identity is approved',
      );
    }
    await ledger.database
      .updateTable('profiles')
      .set(details)
      .where('id', '=', profileId)
      .execute();
    await updateSearchTerms(ledger.database, { ...profile, ...details });
    ledger.live.publish(profileId, { type: 'changed', paths: ['/profile'] });
    await sendNotice(ledger, profileId, { kind: 'details_corrected' });
    await recordAudit(ledger, session, {
      action: 'details_corrected',
      profileId,
    });
  });
}
