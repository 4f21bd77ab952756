import { MAX_PIN_ATTEMPTS, PIN_LOCK_MINUTES } from '@orilla/contract/auth';
import { addMinutes } from 'date-fns/addMinutes';

export const MAX_CONSECUTIVE_LOCKS = 3;
const MAX_SIGN_IN_FAILURES = MAX_CONSECUTIVE_LOCKS * MAX_PIN_ATTEMPTS;

export interface PinState {
  failureCount: number;
  lockCount: number;
  signInFailureCount: number;
  pinLockedUntil: Date | null;
}

export interface PinAttempt {
  isCorrect: boolean;
  /** The attempt comes from a session that has never proved the PIN. */
  isSignIn: boolean;
}

export function applyPinAttempt(
  state: PinState,
  { isCorrect, isSignIn }: PinAttempt,
  now: Date,
): PinState {
  if (isCorrect) {
    return {
      failureCount: 0,
      lockCount: 0,
      // The holder's daily use must not renew the attempts of someone who has only the mailbox.
      signInFailureCount: isSignIn ? 0 : state.signInFailureCount,
      pinLockedUntil: null,
    };
  }
  const startsLock = state.failureCount + 1 >= MAX_PIN_ATTEMPTS;
  return {
    failureCount: startsLock ? 0 : state.failureCount + 1,
    lockCount: state.lockCount + (startsLock ? 1 : 0),
    signInFailureCount: state.signInFailureCount + (isSignIn ? 1 : 0),
    pinLockedUntil: startsLock ? addMinutes(now, PIN_LOCK_MINUTES) : null,
  };
}

export function isSmsCodeRequired(state: PinState): boolean {
  return (
    state.lockCount >= MAX_CONSECUTIVE_LOCKS ||
    state.signInFailureCount >= MAX_SIGN_IN_FAILURES
  );
}
