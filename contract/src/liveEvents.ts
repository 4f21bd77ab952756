import { z } from 'zod';
import { noticeSchema } from './notices/inbox';
import { transactionSchema } from './transactions';

export const LIVE_SOCKET_PATH = '/live';

/** Close code for a socket whose token is invalid or whose session has ended. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Close code that asks the client to connect again ("Try Again Later"). */
export const RECONNECT_CLOSE_CODE = 1013;

/** The client's first message. A token in the URL would reach access logs. */
export const liveHandshakeSchema = z.object({ token: z.string() });

export const liveEventSchema = z.discriminatedUnion('type', [
  /** The socket is subscribed. Earlier events are not replayed, so the client refetches. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('transaction'), transaction: transactionSchema }),
  z.object({ type: z.literal('notice'), notice: noticeSchema }),
  /** Data under these path prefixes, such as `/wallets`, has changed. */
  z.object({ type: z.literal('changed'), paths: z.array(z.string()) }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
