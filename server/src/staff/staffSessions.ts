import { CODE_LIFETIME_MINUTES } from '@orilla/contract/auth';
import { add } from 'date-fns/add';
import { uuidv7 } from 'uuidv7';
import { generateSecret, hashSecret } from '../auth/secrets';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { StaffSession } from './StaffSession';
import type { StaffSessionRow } from './tables';

type SessionContext = Pick<ServerContext, 'database' | 'clock' | 'settings'>;
type Stage = StaffSessionRow['stage'];

/** Returns the session's token. */
export async function createStaffSession(
  { database, clock, settings }: SessionContext,
  staffId: string,
  stage: Stage,
): Promise<string> {
  const token = generateSecret();
  const lifetime =
    stage === 'active'
      ? { hours: settings.STAFF_SESSION_HOURS }
      : { minutes: CODE_LIFETIME_MINUTES };
  await database
    .deleteFrom('staffSessions')
    .where('staffId', '=', staffId)
    .where('expiresAt', '<=', clock.now())
    .execute();
  await database
    .insertInto('staffSessions')
    .values({
      id: uuidv7(),
      staffId,
      stage,
      tokenHash: hashSecret(token),
      expiresAt: add(clock.now(), lifetime),
    })
    .execute();
  return token;
}

export function findStaffSession(
  { database, clock }: SessionContext,
  token: string,
  stage: Stage,
): Promise<StaffSession | undefined> {
  return database
    .selectFrom('staffSessions as session')
    .innerJoin('staffMembers as member', 'member.id', 'session.staffId')
    .select(['session.id', 'staffId', 'fullName', 'role'])
    .where('tokenHash', '=', hashSecret(token))
    .where('stage', '=', stage)
    .where('expiresAt', '>', clock.now())
    .where('isDisabled', '=', false)
    .executeTakeFirst();
}

export async function endStaffSessions(
  database: Database,
  filter: { id: string } | { staffId: string },
): Promise<void> {
  await database
    .deleteFrom('staffSessions')
    .where(({ and }) => and(filter))
    .execute();
}
