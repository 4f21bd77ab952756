import type { Route } from '@orilla/contract/route';
import type { SessionStore } from '../../stores/sessionStore';
import type { ApiClient, DownloadOptions } from '../ApiClient';
import { hasErrorCode } from '../hasErrorCode';
import type { DownloadTransport } from './createDownloadTransport';
import type { TokenRefresher } from './createTokenRefresher';
import type { Transport, TransportRequest } from './createTransport';

export function createHttpApiClient(
  transports: { request: Transport; download: DownloadTransport },
  sessionStore: SessionStore,
  refreshToken: TokenRefresher,
): ApiClient {
  /** If the session's token has expired, calls `send` again with a new one. */
  async function sendWithToken<Result>(
    route: Route,
    send: (token?: string) => Promise<Result>,
  ): Promise<Result> {
    const { session } = sessionStore.getState();
    if (route.access === 'public' || !session) {
      return send();
    }
    try {
      return await send(session.token);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      return send(await refreshToken(session));
    }
  }

  return {
    request: (route, options) =>
      sendWithToken(route, token =>
        transports.request(route, { ...(options as TransportRequest), token }),
      ),
    download: (route, options) =>
      sendWithToken(route, token =>
        transports.download(route, { ...(options as DownloadOptions), token }),
      ),
  };
}
