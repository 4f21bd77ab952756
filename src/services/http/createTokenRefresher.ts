import { authRoutes } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import type { Session, SessionStore } from '../../stores/sessionStore';
import { hasErrorCode } from '../hasErrorCode';
import type { Transport } from './createTransport';

/** Returns a token to replace `rejectedSession.token`, or ends the session and rejects. */
export type TokenRefresher = (rejectedSession: Session) => Promise<string>;

export function createTokenRefresher(
  transport: Transport,
  sessionStore: SessionStore,
): TokenRefresher {
  // A refresh token is valid once, so concurrent callers share one request.
  const pendingRotations = new Map<string, Promise<void>>();
  const { updateSession, endSession } = sessionStore.getState();

  function isCurrentToken(token: string): boolean {
    return sessionStore.getState().session?.token === token;
  }

  async function rotateTokens({ token, refreshToken }: Session): Promise<void> {
    const tokens = await transport(authRoutes.refreshSession, {
      body: { refreshToken },
    }).catch((error: Error) => {
      if (hasErrorCode(error, 'unauthenticated')) {
        return null;
      }
      throw error;
    });
    if (isCurrentToken(token)) {
      await (tokens ? updateSession(tokens) : endSession());
    }
  }

  return async rejectedSession => {
    const { id, token } = rejectedSession;
    if (isCurrentToken(token) && !pendingRotations.has(token)) {
      pendingRotations.set(
        token,
        rotateTokens(rejectedSession).finally(() =>
          pendingRotations.delete(token),
        ),
      );
    }
    await pendingRotations.get(token);

    const { session } = sessionStore.getState();
    if (session?.id !== id) {
      throw new ApiError('unauthenticated', 'The session has ended');
    }
    return session.token;
  };
}
