import { ApiError } from '@orilla/contract/errors';
import { getSecondsUntil } from '../clock';

export function createPinLockedError(lockedUntil: Date, now: Date): ApiError {
  return new ApiError(
    'pin_locked',
    'The account is locked after too many incorrect PINs',
    {
      lockedUntil: lockedUntil.toISOString(),
      retryAfterSeconds: getSecondsUntil(lockedUntil, now),
    },
  );
}

export function assertPinUnlocked(lockedUntil: Date | null, now: Date): void {
  if (lockedUntil && lockedUntil > now) {
    throw createPinLockedError(lockedUntil, now);
  }
}
