import type { ServerContext } from '../context';

export type SessionFilter =
  | { id: string; profileId?: string }
  | { profileId: string }
  | { refreshFamilyHash: Buffer };

/** Revokes the tokens and device secrets of the matching sessions and closes their sockets. */
export async function endSessions(
  { database, live }: ServerContext,
  filter: SessionFilter,
  exceptSessionId?: string,
): Promise<void> {
  const sessions = await database
    .deleteFrom('sessions')
    .where(builder => builder.and(filter))
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .returning(['id', 'profileId'])
    .execute();
  for (const { id, profileId } of sessions) {
    if (profileId) {
      live.disconnectSession(profileId, id);
    }
  }
  await live.flush();
}
