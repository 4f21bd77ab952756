import type { SecurityEventType } from '@orilla/contract/security';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { recordSecurityEvent } from '../security/securityLog';
import type { SessionsTable } from './tables';

export type SessionFilter = { exceptId?: string } & (
  { id: string; profileId?: string } | { profileId: string }
);

export type EndedSession = Pick<
  SessionsTable,
  'id' | 'profileId' | 'deviceName'
>;

/** Revokes tokens and device secrets. Pass the result to `disconnectSessions` after the commit. */
export function deleteSessions(
  database: Database,
  { exceptId, ...columns }: SessionFilter,
): Promise<EndedSession[]> {
  return database
    .deleteFrom('sessions')
    .where(builder => builder.and(columns))
    .where('id', 'is distinct from', exceptId ?? null)
    .returning(['id', 'profileId', 'deviceName'])
    .execute();
}

export async function disconnectSessions(
  { live }: ServerContext,
  sessions: EndedSession[],
): Promise<void> {
  for (const { id, profileId } of sessions) {
    if (profileId) {
      live.disconnectSession(profileId, id);
    }
  }
  await live.flush();
}

/** Ends the matching sessions, closes their sockets and logs `eventType` for each. */
export async function endSessions(
  context: ServerContext,
  filter: SessionFilter,
  eventType: SecurityEventType = 'signed_out',
): Promise<void> {
  const sessions = await deleteSessions(context.database, filter);
  await disconnectSessions(context, sessions);
  for (const { profileId, deviceName } of sessions) {
    if (profileId) {
      await recordSecurityEvent(context, { profileId, deviceName }, eventType);
    }
  }
}
