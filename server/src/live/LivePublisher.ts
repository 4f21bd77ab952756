import type { LiveEvent } from '@orilla/contract/liveEvents';

export interface LivePublisher {
  /** Delivers `event` to the holder's sockets in every API process. Call it after the commit. */
  publish(profileId: string, event: LiveEvent): void;
}
