import { ApiError } from '@orilla/contract/errors';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { assertPinUnlocked } from './pinLock';
import { generateSecret, hashSecret } from './secrets';
import { updateSession } from './updateSession';

/** Replaces the session's device secret. It is valid in no other session. */
export async function issueDeviceSecret(
  database: Database,
  sessionId: string,
): Promise<string> {
  const deviceSecret = generateSecret();
  await updateSession(database, sessionId, {
    deviceSecretHash: hashSecret(deviceSecret),
  });
  return deviceSecret;
}

export async function verifyDeviceSecret(
  { database, clock }: ServerContext,
  sessionId: string,
  deviceSecret: string,
): Promise<void> {
  const profile = await database
    .selectFrom('sessions')
    .innerJoin('profiles', 'profiles.id', 'sessions.profileId')
    .select('pinLockedUntil')
    .where('sessions.id', '=', sessionId)
    .where('deviceSecretHash', '=', hashSecret(deviceSecret))
    .executeTakeFirst();
  if (!profile) {
    throw new ApiError(
      'device_secret_invalid',
      'The device secret is invalid or has been revoked',
    );
  }
  assertPinUnlocked(profile.pinLockedUntil, clock.now());
}
