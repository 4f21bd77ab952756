import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { LOOPBACK_HOST } from '../../dev/ports';

const REPLY_LOSS_MS = 200;

/** A loopback TCP proxy to the database of `databaseUrl`. It cuts only the connections made through it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const clients = new Set<Socket>();
  let state: 'open' | 'losing_replies' | 'closed' = 'open';
  let cutMarker: string | undefined;

  function forwardData(source: Socket, target: Socket, isLost = () => false) {
    source.on('error', () => target.destroy());
    source.on('close', () => target.end());
    source.on('data', chunk => {
      if (cutMarker && chunk.includes(cutMarker)) {
        cutMarker = undefined;
        source.destroy();
      } else if (!isLost()) {
        target.write(chunk);
      }
    });
  }

  const listener = createServer({ noDelay: true }, client => {
    if (state === 'closed') {
      client.destroy();
      return;
    }
    const upstream = connect({ host, port, noDelay: true });
    clients.add(client.on('close', () => clients.delete(client)));
    forwardData(client, upstream);
    forwardData(upstream, client, () => state === 'losing_replies');
  }).listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK_HOST}:${listener.address().port}`;

  return {
    url: url.href,

    /** Discards the next request or reply that contains `marker`, and cuts its connection. */
    cutAtMarker(marker: string) {
      cutMarker = marker;
    },

    /** Statements first commit without a reply; then no connection survives or opens for `outageMs`. */
    async cutConnections(outageMs: number) {
      state = 'losing_replies';
      await sleep(REPLY_LOSS_MS);
      state = 'closed';
      clients.forEach(client => client.destroy());
      await sleep(outageMs);
      state = 'open';
    },

    async stop() {
      clients.forEach(client => client.destroy());
      await once(listener.close(), 'close');
    },
  };
}
