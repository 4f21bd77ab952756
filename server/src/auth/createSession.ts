import type { SessionStage, SessionTokens } from '@orilla/contract/auth';
import { addSeconds } from 'date-fns/addSeconds';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import { generateSecret, hashSecret } from './secrets';

export interface NewSession {
  /** An address whose ownership the caller has verified. */
  email: string;
  deviceName?: string;
  isPinProved?: boolean;
}

export async function createSession(
  { database, clock, settings }: ServerContext,
  { email, deviceName, isPinProved = false }: NewSession,
): Promise<SessionTokens & { sessionId: string; profileId?: string }> {
  const profile = await database
    .selectFrom('profiles')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  const holderStage = isPinProved ? 'active' : 'pin_required';
  const stage: SessionStage = profile ? holderStage : 'onboarding';

  const sessionId = uuidv7();
  const token = generateSecret();
  // Every refresh token of a session starts with its family, which identifies spent ones.
  const refreshFamily = generateSecret();
  const refreshToken = `${refreshFamily}.${generateSecret()}`;
  const now = clock.now();
  await database
    .insertInto('sessions')
    .values({
      id: sessionId,
      email,
      profileId: profile?.id,
      stage,
      tokenHash: hashSecret(token),
      tokenExpiresAt: addSeconds(now, settings.TOKEN_LIFETIME_SECONDS),
      refreshFamilyHash: hashSecret(refreshFamily),
      refreshTokenHash: hashSecret(refreshToken),
      deviceName,
      createdAt: now,
      refreshedAt: now,
      lastUsedAt: now,
    })
    .execute();
  return { sessionId, profileId: profile?.id, token, refreshToken, stage };
}
