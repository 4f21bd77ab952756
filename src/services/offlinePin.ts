import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_PIN_ATTEMPTS } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { v4 as createUuid } from 'uuid';
import type { OfflinePin, SessionStore } from '../stores/sessionStore';

// Hermes has no JIT, and no affordable count would protect a million PINs. The keychain does.
const ITERATION_COUNT = 1000;

function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATION_COUNT }));
}

export function createOfflinePin(pin: string): OfflinePin {
  const salt = createUuid();
  return { salt, hash: hashPin(pin, salt), failureCount: 0 };
}

/** Throws `pin_invalid` for a wrong `pin`. The fifth failure in a row erases the session. */
export async function verifyOfflinePin(
  sessionStore: SessionStore,
  offlinePin: OfflinePin,
  pin: string,
): Promise<void> {
  const { updateSession, endSession } = sessionStore.getState();
  // Stored before the comparison, so that closing the app cannot undo a failure.
  const failureCount = offlinePin.failureCount + 1;
  await updateSession({ offlinePin: { ...offlinePin, failureCount } });

  if (hashPin(pin, offlinePin.salt) === offlinePin.hash) {
    await updateSession({ offlinePin: { ...offlinePin, failureCount: 0 } });
    return;
  }
  if (failureCount >= MAX_PIN_ATTEMPTS) {
    await endSession();
  }
  throw new ApiError('pin_invalid', 'The PIN does not match the offline hash', {
    attemptsRemaining: MAX_PIN_ATTEMPTS - failureCount,
  });
}
