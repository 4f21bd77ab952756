import { ApiError } from '@orilla/contract/errors';
import type { ServerContext } from '../context';
import { createBatchLoader } from '../database/createBatchLoader';
import { hashSecret } from './secrets';
import type { Session } from './Session';

export type Authenticator = (token: string) => Promise<Session>;

interface SessionRow extends Session {
  tokenIndex: number;
  hasPendingRotation: boolean;
  isLastUseOutdated: boolean;
}

// `limit 1` keeps the cached plan an index lookup, however small the table was when it was planned.
// `select $1` hides the array's length, for which PostgreSQL would plan each call anew.
const FIND_SESSIONS = `
  select token.position::int - 1 as "tokenIndex", session.*
  from unnest((select $1::bytea[])) with ordinality as token (hash, position),
  lateral (
    select id, email, profile_id as "profileId", stage, device_name as "deviceName",
      previous_refresh_token_hash is not null as "hasPendingRotation",
      last_used_at < $2::timestamptz - interval '5 minutes' as "isLastUseOutdated"
    from sessions
    where token_hash = token.hash and token_expires_at > $2
    limit 1
  ) as session`;

async function findSessions(
  { pool, clock }: ServerContext,
  tokenHashes: readonly Buffer[],
): Promise<(SessionRow | undefined)[]> {
  const { rows } = await pool.query<SessionRow>({
    name: 'find_sessions',
    text: FIND_SESSIONS,
    values: [tokenHashes, clock.now()],
  });
  const rowsByIndex = new Map(rows.map(row => [row.tokenIndex, row]));
  return tokenHashes.map((_hash, index) => rowsByIndex.get(index));
}

/** A token in use has reached the client, so the previous refresh token is now spent. */
async function recordTokenUse(
  { database, clock }: ServerContext,
  tokenHash: Buffer,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ previousRefreshTokenHash: null, lastUsedAt: clock.now() })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

/** Concurrent lookups share one query. Nothing is cached, so a sign-out takes effect at once. */
export function createAuthenticator(context: ServerContext): Authenticator {
  const findSession = createBatchLoader((tokenHashes: readonly Buffer[]) =>
    findSessions(context, tokenHashes),
  );

  return async token => {
    const tokenHash = hashSecret(token);
    const row = await findSession(tokenHash);
    if (!row) {
      throw new ApiError(
        'unauthenticated',
        'The token is invalid or has expired',
      );
    }
    if (row.hasPendingRotation || row.isLastUseOutdated) {
      await recordTokenUse(context, tokenHash);
    }
    return {
      id: row.id,
      email: row.email,
      profileId: row.profileId,
      stage: row.stage,
      deviceName: row.deviceName,
    };
  };
}
