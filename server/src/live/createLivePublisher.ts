import type { LiveEvent } from '@orilla/contract/liveEvents';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import {
  BROADCAST_PROFILE_ID,
  EVENT_CHANNEL,
  SESSION_END_CHANNEL,
} from './channels';
import type { LivePublisher } from './LivePublisher';

const BATCH_DELAY_MS = 20;
const MAX_NOTIFY_BYTES = 7999;
/** Sent in place of an event that NOTIFY cannot carry: it makes the client refetch. */
const REFETCH_EVENT: LiveEvent = { type: 'ready' };

// JSON has no line break, so lines need none of the escaping that array elements do.
const NOTIFY_LINES = `
  select count(pg_notify(channel, payload))
  from rows from (string_to_table($1, chr(10)), string_to_table($2, chr(10)))
    as message (channel, payload)`;

/** NOTIFY takes a global lock until commit, so messages are sent in batches of their own. */
export function createLivePublisher(pool: Pool, logger: Logger): LivePublisher {
  const channels: string[] = [];
  const payloads: string[] = [];
  let lastBatch = Promise.resolve();

  async function sendBatch(): Promise<void> {
    if (payloads.length === 0) {
      return;
    }
    try {
      await pool.query({
        name: 'notify_live',
        text: NOTIFY_LINES,
        values: [channels.splice(0).join('\n'), payloads.splice(0).join('\n')],
      });
    } catch (error) {
      logger.error(error, 'Failed to publish live events');
    }
  }

  function flush(): Promise<void> {
    // Chained, so that batches arrive in order.
    lastBatch = lastBatch.then(sendBatch);
    return lastBatch;
  }

  function enqueueMessage(channel: string, payload: string): void {
    if (payloads.length === 0) {
      setTimeout(flush, BATCH_DELAY_MS);
    }
    channels.push(channel);
    payloads.push(payload);
  }

  function publish(profileId: string, event: LiveEvent): void {
    const payload = profileId + JSON.stringify(event);
    enqueueMessage(
      EVENT_CHANNEL,
      Buffer.byteLength(payload) <= MAX_NOTIFY_BYTES
        ? payload
        : profileId + JSON.stringify(REFETCH_EVENT),
    );
  }

  return {
    publish,
    broadcast: event => publish(BROADCAST_PROFILE_ID, event),
    disconnectSession(profileId, sessionId) {
      enqueueMessage(SESSION_END_CHANNEL, profileId + sessionId);
    },
    flush,
  };
}
