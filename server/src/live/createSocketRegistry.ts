import type { WebSocket } from '@fastify/websocket';
import {
  RECONNECT_CLOSE_CODE,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@orilla/contract/liveEvents';
import type { HolderSession } from '../auth/Session';
import { BROADCAST_PROFILE_ID } from './channels';

/** This process's subscribed sockets. */
export interface SocketRegistry {
  addSocket(session: HolderSession, socket: WebSocket): void;
  sendMessage(profileId: string, message: string): void;
  closeSession(profileId: string, sessionId: string): void;
}

const MAX_SOCKETS_PER_HOLDER = 20;
const MAX_BUFFERED_BYTES = 1024 * 1024;

export function createSocketRegistry(): SocketRegistry {
  // Each holder's sockets, oldest first, with their session ids.
  const socketsByProfile = new Map<string, Map<WebSocket, string>>();

  function removeSocket(profileId: string, socket: WebSocket): void {
    const sockets = socketsByProfile.get(profileId);
    sockets?.delete(socket);
    if (sockets?.size === 0) {
      socketsByProfile.delete(profileId);
    }
  }

  function getRecipients(profileId: string): WebSocket[] {
    if (profileId === BROADCAST_PROFILE_ID) {
      return [...socketsByProfile.values()].flatMap(sockets => [
        ...sockets.keys(),
      ]);
    }
    return [...(socketsByProfile.get(profileId)?.keys() ?? [])];
  }

  return {
    addSocket({ id, profileId }, socket) {
      const sockets =
        socketsByProfile.get(profileId) ?? new Map<WebSocket, string>();
      socketsByProfile.set(profileId, sockets.set(socket, id));
      socket.once('close', () => removeSocket(profileId, socket));

      for (const excessSocket of [...sockets.keys()].slice(
        0,
        -MAX_SOCKETS_PER_HOLDER,
      )) {
        removeSocket(profileId, excessSocket);
        excessSocket.close(RECONNECT_CLOSE_CODE);
      }
    },
    sendMessage(profileId, message) {
      for (const socket of getRecipients(profileId)) {
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
          socket.terminate();
        } else {
          socket.send(message);
        }
      }
    },
    closeSession(profileId, sessionId) {
      for (const [socket, socketSessionId] of socketsByProfile.get(profileId) ??
        []) {
        if (socketSessionId === sessionId) {
          socket.close(UNAUTHENTICATED_CLOSE_CODE);
        }
      }
    },
  };
}
