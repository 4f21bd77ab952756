import type { LiveEvent } from '@orilla/contract/liveEvents';

export interface LiveListener {
  onEvent(event: LiveEvent): void;
  /** The connection dropped or could not be opened; the connector retries. */
  onDisconnect(): void;
}

/** Subscribes to the holder's live events until the returned function is called. */
export type LiveConnector = (listener: LiveListener) => () => void;
