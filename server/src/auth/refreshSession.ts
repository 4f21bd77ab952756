import type { SessionTokens } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import type { ServerContext } from '../context';
import type { Settings } from '../settings';
import { endSessions } from './endSessions';
import { computeKeyedHash, hashSecret } from './secrets';

const MAX_IDLE_DAYS = 90;

/** A session that was last refreshed at or before this time has expired. */
export function getIdleCutoff(now: Date): Date {
  return subDays(now, MAX_IDLE_DAYS);
}

/** Derived instead of random, so that a retry gets the same tokens although none is stored. */
function deriveSuccessor(
  settings: Settings,
  purpose: string,
  refreshToken: string,
): string {
  return computeKeyedHash(settings, purpose, [refreshToken]).toString(
    'base64url',
  );
}

async function endRefusedSession(
  context: ServerContext,
  refreshFamilyHash: Buffer,
): Promise<void> {
  const session = await context.database
    .selectFrom('sessions')
    .select(['id', 'refreshedAt'])
    .where('refreshFamilyHash', '=', refreshFamilyHash)
    .executeTakeFirst();
  if (session) {
    const isIdle = session.refreshedAt <= getIdleCutoff(context.clock.now());
    await endSessions(
      context,
      { id: session.id },
      isIdle ? 'signed_out' : 'refresh_token_reused',
    );
  }
}

/**
 * Rotates both tokens. The call may be repeated until one of the new tokens is used, which
 * covers a lost reply. After that, `refreshToken` is spent, and presenting it ends the session.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SessionTokens> {
  const { database, clock, settings } = context;
  const [family = ''] = refreshToken.split('.');
  const refreshFamilyHash = hashSecret(family);
  const presentedHash = hashSecret(refreshToken);
  const tokens = {
    token: deriveSuccessor(settings, 'next-token', refreshToken),
    refreshToken: `${family}.${deriveSuccessor(settings, 'next-refresh-token', refreshToken)}`,
  };

  const now = clock.now();
  const session = await database
    .updateTable('sessions')
    .set({
      tokenHash: hashSecret(tokens.token),
      tokenExpiresAt: addSeconds(now, settings.TOKEN_LIFETIME_SECONDS),
      refreshTokenHash: hashSecret(tokens.refreshToken),
      previousRefreshTokenHash: presentedHash,
      refreshedAt: now,
    })
    .where('refreshFamilyHash', '=', refreshFamilyHash)
    .where('refreshedAt', '>', getIdleCutoff(now))
    .where(builder =>
      builder.or({
        refreshTokenHash: presentedHash,
        previousRefreshTokenHash: presentedHash,
      }),
    )
    .returning('stage')
    .executeTakeFirst();
  if (!session) {
    await endRefusedSession(context, refreshFamilyHash);
    throw new ApiError(
      'unauthenticated',
      'The refresh token is invalid, spent or expired',
    );
  }
  return { ...tokens, stage: session.stage };
}
