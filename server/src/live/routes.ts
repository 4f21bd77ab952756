import type { WebSocket } from '@fastify/websocket';
import { ApiError } from '@orilla/contract/errors';
import {
  LIVE_SOCKET_PATH,
  liveHandshakeSchema,
  RECONNECT_CLOSE_CODE,
  UNAUTHENTICATED_CLOSE_CODE,
  type LiveEvent,
} from '@orilla/contract/liveEvents';
import type { FastifyInstance } from 'fastify';
import { requireHolderSession } from '../auth/sessionGuards';
import type { ServerContext } from '../context';
import { createListener } from './createListener';
import { createSocketRegistry } from './createSocketRegistry';
import { monitorSocket } from './monitorSocket';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const READY_MESSAGE = JSON.stringify({ type: 'ready' } satisfies LiveEvent);

function parseHandshakeToken(message: string): string {
  try {
    return liveHandshakeSchema.parse(JSON.parse(message)).token;
  } catch {
    throw new ApiError(
      'unauthenticated',
      'The first message must be {"token": string}',
    );
  }
}

export function registerLiveRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const registry = createSocketRegistry();
  // Events and sign-outs may have been missed, so every client must authenticate and refetch.
  const listener = createListener(context, registry, () => {
    for (const socket of api.websocketServer.clients) {
      socket.close(RECONNECT_CLOSE_CODE);
    }
  });
  api.addHook('onClose', listener.close);

  async function subscribeSocket(
    socket: WebSocket,
    handshake: string,
  ): Promise<void> {
    const token = parseHandshakeToken(handshake);
    const session = requireHolderSession(await api.authenticate(token));
    await listener.ensureListening();
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    registry.addSocket(session, socket);
    // A sign-out since the first check found no socket to close.
    await api.authenticate(token);
    socket.send(READY_MESSAGE);
  }

  function refuseSocket(socket: WebSocket, error: unknown): void {
    if (error instanceof ApiError) {
      socket.close(UNAUTHENTICATED_CLOSE_CODE, error.code);
    } else {
      context.logger.error(error, 'Failed to subscribe a socket');
      socket.close(RECONNECT_CLOSE_CODE);
    }
  }

  api.route({
    method: 'GET',
    url: LIVE_SOCKET_PATH,
    schema: { hide: true },
    async handler() {
      throw new ApiError(
        'invalid_request',
        `${LIVE_SOCKET_PATH} requires a WebSocket upgrade`,
      );
    },
    wsHandler(socket) {
      monitorSocket(socket);
      const handshakeTimer = setTimeout(
        () => socket.terminate(),
        HANDSHAKE_TIMEOUT_MS,
      ).unref();
      socket.once('message', handshake => {
        clearTimeout(handshakeTimer);
        subscribeSocket(socket, String(handshake)).catch(error =>
          refuseSocket(socket, error),
        );
      });
    },
  });
}
