import {
  LIVE_SOCKET_PATH,
  liveEventSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@orilla/contract/liveEvents';
import { getBackoffDelay } from '../services/getBackoffDelay';
import type { TokenRefresher } from '../services/http/createTokenRefresher';
import type { SessionStore } from '../stores/sessionStore';
import type { LiveConnector } from './LiveConnector';

export function createLiveConnector(
  apiUrl: string,
  sessionStore: SessionStore,
  refreshToken: TokenRefresher,
): LiveConnector {
  const socketUrl =
    apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + LIVE_SOCKET_PATH;

  return listener => {
    let socket: WebSocket | undefined;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isSubscribed = true;

    function openSocket(): void {
      const { session } = sessionStore.getState();
      if (!isSubscribed || !session) {
        return;
      }
      socket = new WebSocket(socketUrl);
      socket.onopen = () =>
        socket?.send(JSON.stringify({ token: session.token }));

      socket.onmessage = message => {
        // A newer server may send event types that this version doesn't know.
        const event = liveEventSchema.safeParse(JSON.parse(message.data)).data;
        if (isSubscribed && event) {
          failureCount = 0;
          listener.onEvent(event);
        }
      };

      socket.onclose = async ({ code }) => {
        if (!isSubscribed) {
          return;
        }
        listener.onDisconnect();
        if (code === UNAUTHENTICATED_CLOSE_CODE) {
          // If the refresh fails, the next connection is refused and repeats it.
          await refreshToken(session).catch(() => undefined);
        }
        reconnectTimer = setTimeout(
          openSocket,
          getBackoffDelay(failureCount++),
        );
      };
    }

    openSocket();
    return () => {
      isSubscribed = false;
      clearTimeout(reconnectTimer);
      socket?.close();
    };
  };
}
