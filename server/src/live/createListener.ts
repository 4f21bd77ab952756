import pg from 'pg';
import type { ServerContext } from '../context';
import { EVENT_CHANNEL, SESSION_END_CHANNEL, splitPayload } from './channels';
import type { SocketRegistry } from './createSocketRegistry';

/** Forwards the notifications of every process to this process's sockets. */
export interface Listener {
  /** Connects on first use, and again after the connection has been lost. */
  ensureListening(): Promise<void>;
  close(): Promise<void>;
}

export function createListener(
  { pool, logger }: ServerContext,
  registry: SocketRegistry,
  onDisconnect: () => void,
): Listener {
  let connection: { client: pg.Client; ready: Promise<void> } | null = null;

  function handleNotification({
    channel,
    payload = '',
  }: pg.Notification): void {
    const { profileId, content } = splitPayload(payload);
    if (channel === EVENT_CHANNEL) {
      registry.sendMessage(profileId, content);
    } else {
      registry.closeSession(profileId, content);
    }
  }

  async function startListening(client: pg.Client): Promise<void> {
    client.on('notification', handleNotification);
    client.on('error', error =>
      logger.error(error, 'The live event connection failed'),
    );
    client.once('end', () => {
      connection = null;
      onDisconnect();
    });
    try {
      await client.connect();
      await client.query(
        `listen ${EVENT_CHANNEL}; listen ${SESSION_END_CHANNEL}`,
      );
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  return {
    ensureListening() {
      if (!connection) {
        const client = new pg.Client(pool.options);
        connection = { client, ready: startListening(client) };
      }
      return connection.ready;
    },
    async close() {
      await connection?.client.end();
    },
  };
}
