import { ApiError } from '@orilla/contract/errors';
import type { HolderSession, Session } from './Session';

export function requireProfileId(session: Session): string {
  if (session.profileId === null) {
    throw new ApiError(
      'onboarding_required',
      'This session has no profile yet',
    );
  }
  return session.profileId;
}

export function requireHolderSession(session: Session): HolderSession {
  const profileId = requireProfileId(session);
  if (session.stage !== 'active') {
    throw new ApiError(
      'pin_required',
      'The PIN has not been proved in this session',
    );
  }
  return { ...session, profileId, stage: session.stage };
}
