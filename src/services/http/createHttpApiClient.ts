import type { SessionStore } from '../../stores/sessionStore';
import type { ApiClient } from '../ApiClient';
import { hasErrorCode } from '../hasErrorCode';
import type { TokenRefresher } from './createTokenRefresher';
import type { Transport, TransportRequest } from './createTransport';

export function createHttpApiClient(
  transport: Transport,
  sessionStore: SessionStore,
  refreshToken: TokenRefresher,
): ApiClient {
  return {
    async request(route, options) {
      const request = options as TransportRequest;
      const { session } = sessionStore.getState();
      if (route.access === 'public' || !session) {
        return transport(route, request);
      }
      try {
        return await transport(route, { ...request, token: session.token });
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) {
          throw error;
        }
        const token = await refreshToken(session);
        return transport(route, { ...request, token });
      }
    },
  };
}
