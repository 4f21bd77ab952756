import type { LiveEvent } from '@orilla/contract/liveEvents';

export interface LivePublisher {
  /** Delivers `event` to the holder's sockets in every API process. Call it after the commit. */
  publish(profileId: string, event: LiveEvent): void;
  /** Delivers `event` to every holder's sockets. */
  broadcast(event: LiveEvent): void;
  /** Closes the sockets of an ended session in every API process. */
  disconnectSession(profileId: string, sessionId: string): void;
  /** Resolves when every queued message has been sent. */
  flush(): Promise<void>;
}
