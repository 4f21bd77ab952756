import { NIL } from 'uuid';

/** Payload: the profile id, then the event as JSON. */
export const EVENT_CHANNEL = 'live_event';
/** Payload: the profile id, then the session id. */
export const SESSION_END_CHANNEL = 'live_session_end';

/** The profile id of an event for every holder. */
export const BROADCAST_PROFILE_ID = NIL;

const UUID_LENGTH = 36;

export function splitPayload(payload: string): {
  profileId: string;
  content: string;
} {
  return {
    profileId: payload.slice(0, UUID_LENGTH),
    content: payload.slice(UUID_LENGTH),
  };
}
