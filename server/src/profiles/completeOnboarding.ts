import { ApiError } from '@orilla/contract/errors';
import type { Profile } from '@orilla/contract/profile';
import { getVerifiedPhone } from '../auth/phoneVerification';
import type { Session } from '../auth/Session';
import { updateSession } from '../auth/updateSession';
import type { ServerContext } from '../context';
import { assertAdult } from './assertAdult';
import { createProfile, type NewProfile } from './createProfile';

export function assertOnboarding(session: Session): void {
  if (session.stage !== 'onboarding') {
    throw new ApiError('profile_exists', 'This session already has a profile');
  }
}

export async function completeOnboarding(
  context: ServerContext,
  session: Session,
  details: Omit<NewProfile, 'email' | 'phone'>,
): Promise<Profile> {
  const { database, clock } = context;
  assertOnboarding(session);
  assertAdult(details.birthDate, clock.now());
  const phone = await getVerifiedPhone(database, session.id);
  if (!phone) {
    throw new ApiError(
      'phone_unverified',
      'No phone has been verified in this session',
    );
  }

  const profile = await createProfile(context, {
    ...details,
    email: session.email,
    phone,
  });
  await updateSession(database, session.id, {
    stage: 'active',
    verifiedPhone: null,
  });
  return profile;
}
