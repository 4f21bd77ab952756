import { createLiveConnector } from '../socket/createLiveConnector';
import type { LiveConnector } from '../socket/LiveConnector';
import { createSessionStore, type SessionStore } from '../stores/sessionStore';
import type { ApiClient } from './ApiClient';
import type { DeviceServices } from './DeviceServices';
import { createDownloadTransport } from './http/createDownloadTransport';
import { createHttpApiClient } from './http/createHttpApiClient';
import { createTokenRefresher } from './http/createTokenRefresher';
import { createTransport } from './http/createTransport';
import { refreshTokenAtLaunch } from './http/refreshTokenAtLaunch';

export interface Backend {
  api: ApiClient;
  connectLive: LiveConnector;
  /** The session that authenticates `api` and `connectLive`. */
  sessionStore: SessionStore;
}

/** `apiUrl` must be absolute, because the socket's URL is derived from it. */
export function createBackend(
  apiUrl: string,
  { secureStorage, downloads }: DeviceServices,
): Backend {
  const sessionStore = createSessionStore(secureStorage);
  const transport = createTransport(apiUrl);
  const refreshToken = createTokenRefresher(transport, sessionStore);
  refreshTokenAtLaunch(sessionStore, refreshToken);
  return {
    api: createHttpApiClient(
      {
        request: transport,
        download: createDownloadTransport(apiUrl, downloads),
      },
      sessionStore,
      refreshToken,
    ),
    connectLive: createLiveConnector(apiUrl, sessionStore, refreshToken),
    sessionStore,
  };
}
