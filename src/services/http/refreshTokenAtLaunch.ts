import type { SessionStore } from '../../stores/sessionStore';
import type { TokenRefresher } from './createTokenRefresher';

/**
 * A stored token has usually expired. Replacing it while the app lock waits for
 * the PIN saves the unlock request two round trips: the refusal and the refresh.
 */
export function refreshTokenAtLaunch(
  sessionStore: SessionStore,
  refreshToken: TokenRefresher,
): void {
  sessionStore.subscribe(({ isRestored, isLocked, session }, previousState) => {
    if (isRestored && !previousState.isRestored && isLocked && session) {
      // If this fails, the next refused request repeats it.
      refreshToken(session).catch(() => undefined);
    }
  });
}
