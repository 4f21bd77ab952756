import { MAX_PIN_ATTEMPTS } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { withLedger } from '../ledger/withLedger';
import { sendSecurityAlert } from '../security/securityAlerts';
import { assertAccountUnlocked } from './assertAccountUnlocked';
import { endSessions } from './endSessions';
import { getVerifiedPhone } from './phoneVerification';
import {
  applyPinAttempt,
  isSmsCodeRequired,
  MAX_CONSECUTIVE_LOCKS,
  type PinState,
} from './pinAttempts';
import { matchesPinHash } from './pinHash';
import { assertPinUnlocked, createPinLockedError } from './pinLock';
import type { Session } from './Session';
import { requireProfileId } from './sessionGuards';

function selectPin(database: Database, profileId: string) {
  return database
    .selectFrom('profiles')
    .innerJoin('pins', 'pins.profileId', 'profiles.id')
    .select([
      'hash',
      'failureCount',
      'lockCount',
      'signInFailureCount',
      'pinLockedUntil',
      'phone',
    ])
    .where('profiles.id', '=', profileId);
}

/**
 * Correct and incorrect attempts queue on the same row lock. One that finds the PIN locked
 * throws `pin_locked` whatever its value, so concurrent requests gain no extra attempts.
 */
function recordAttempt(
  { database, clock }: ServerContext,
  profileId: string,
  { matchedHash, isSignIn }: { matchedHash: string | null; isSignIn: boolean },
): Promise<PinState & { isCorrect: boolean }> {
  return database.transaction().execute(async transaction => {
    const current = await selectPin(transaction, profileId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    assertPinUnlocked(current.pinLockedUntil, clock.now());

    // The PIN may have been changed since it was compared.
    const isCorrect = matchedHash === current.hash;
    const { pinLockedUntil, ...counts } = applyPinAttempt(
      current,
      { isCorrect, isSignIn },
      clock.now(),
    );
    await transaction
      .updateTable('pins')
      .set(counts)
      .where('profileId', '=', profileId)
      .execute();
    if (pinLockedUntil) {
      await transaction
        .updateTable('profiles')
        .set({ pinLockedUntil })
        .where('id', '=', profileId)
        .execute();
    }
    return { ...counts, pinLockedUntil, isCorrect };
  });
}

export async function verifyPin(
  context: ServerContext,
  session: Session,
  pin: string,
): Promise<void> {
  const { database, clock, settings } = context;
  const profileId = requireProfileId(session);
  await assertAccountUnlocked(database, profileId);
  const stored = await selectPin(database, profileId).executeTakeFirstOrThrow();
  assertPinUnlocked(stored.pinLockedUntil, clock.now());
  const isSignIn = session.stage !== 'active';
  if (
    isSignIn &&
    isSmsCodeRequired(stored) &&
    (await getVerifiedPhone(database, session.id)) !== stored.phone
  ) {
    throw new ApiError(
      'sms_code_required',
      'Further PIN attempts require an SMS code',
    );
  }

  // Argon2 is slow, so it runs before the row lock is taken.
  const isMatch = await matchesPinHash(settings, pin, stored.hash);
  const attempt = await recordAttempt(context, profileId, {
    matchedHash: isMatch ? stored.hash : null,
    isSignIn,
  });
  if (attempt.isCorrect) {
    return;
  }
  if (!attempt.pinLockedUntil) {
    throw new ApiError('pin_invalid', 'The PIN is incorrect', {
      attemptsRemaining: MAX_PIN_ATTEMPTS - attempt.failureCount,
    });
  }
  await withLedger(context, [profileId], ledger =>
    sendSecurityAlert(
      ledger,
      { ...session, profileId },
      { kind: 'pin_locked' },
    ),
  );
  if (attempt.lockCount >= MAX_CONSECUTIVE_LOCKS) {
    await endSessions(context, { id: session.id });
  }
  throw createPinLockedError(attempt.pinLockedUntil, clock.now());
}
