import { once } from 'node:events';
import {
  LIVE_SOCKET_PATH,
  liveEventSchema,
  type LiveEvent,
} from '@orilla/contract/liveEvents';
import type { FastifyInstance } from 'fastify';

export interface LiveSocket {
  /** Every event received so far, starting with `ready`. */
  events: LiveEvent[];
  closeCode: Promise<number>;
  /** Resolves once `events` holds at least `count` events. */
  waitForEvents(count: number): Promise<LiveEvent[]>;
}

/** Resolves once the server has subscribed the socket or closed it. */
export async function openLiveSocket(
  api: FastifyInstance,
  token: string,
): Promise<LiveSocket> {
  const socket = await api.injectWS(LIVE_SOCKET_PATH, {
    socket: { remoteAddress: '127.0.0.1' } as never,
  });
  const events: LiveEvent[] = [];
  const closeCode = once(socket, 'close').then(([code]) => code);
  socket.on('message', data =>
    events.push(liveEventSchema.parse(JSON.parse(String(data)))),
  );

  async function waitForEvents(count: number): Promise<LiveEvent[]> {
    while (events.length < count) {
      await once(socket, 'message');
    }
    return events;
  }

  socket.send(JSON.stringify({ token }));
  await Promise.race([waitForEvents(1), closeCode]);
  return { events, closeCode, waitForEvents };
}
