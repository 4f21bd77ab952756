import type { WebSocket } from '@fastify/websocket';
import { RECONNECT_CLOSE_CODE } from '@orilla/contract/liveEvents';
import { millisecondsInHour } from 'date-fns/constants';

const PING_INTERVAL_MS = 30_000;
/** Reconnecting needs a current token, so a leaked one cannot listen indefinitely. */
const MAX_SOCKET_AGE_MS = millisecondsInHour;

/** Closes `socket` when its peer stops answering pings, or when it reaches its maximum age. */
export function monitorSocket(socket: WebSocket): void {
  let isAwaitingPong = false;
  const pingTimer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
    }
  }, PING_INTERVAL_MS);
  const ageTimer = setTimeout(
    () => socket.close(RECONNECT_CLOSE_CODE),
    MAX_SOCKET_AGE_MS,
  );

  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => {
    clearInterval(pingTimer);
    clearTimeout(ageTimer);
  });
}
