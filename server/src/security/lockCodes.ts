import { randomInt } from 'node:crypto';
import { assertAccountUnlocked } from '../auth/assertAccountUnlocked';
import { hashSecret } from '../auth/secrets';
import type { HolderSession } from '../auth/Session';
import type { ServerContext } from '../context';
import { CROCKFORD_ALPHABET, normalizeCrockford } from '../crockford';
import type { Database } from '../database/tables';
import { withLedger } from '../ledger/withLedger';
import type { Settings } from '../settings';
import { consumeChangeLimit } from './consumeChangeLimit';
import { sendSecurityAlert } from './securityAlerts';

export const LOCK_PAGE_PATH = '/lock';

// Twenty characters hold 100 bits, so a code identifies its account alone.
const GROUP_COUNT = 5;
const GROUP_LENGTH = 4;

export function getLockPageUrl({ PUBLIC_URL }: Settings): string {
  return new URL(LOCK_PAGE_PATH, PUBLIC_URL).href;
}

function generateGroup(): string {
  return Array.from(
    { length: GROUP_LENGTH },
    () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)],
  ).join('');
}

/** Ignores case and separators, and reads look-alike letters as digits. */
function hashLockCode(text: string): Buffer {
  return hashSecret(normalizeCrockford(text).replace(/[^0-9A-Z]/g, ''));
}

export async function createLockCode(
  context: ServerContext,
  session: HolderSession,
): Promise<string> {
  const { profileId } = session;
  await consumeChangeLimit(context, session);
  const lockCode = Array.from({ length: GROUP_COUNT }, generateGroup).join('-');

  await withLedger(context, [profileId], async ledger => {
    const { database, now } = ledger;
    await assertAccountUnlocked(database, profileId);
    await deleteLockCode(database, profileId);
    await database
      .insertInto('lockCodes')
      .values({ profileId, codeHash: hashLockCode(lockCode), createdAt: now })
      .execute();
    await sendSecurityAlert(ledger, session, { kind: 'lock_code_created' });
  });
  return lockCode;
}

export async function deleteLockCode(
  database: Database,
  profileId: string,
): Promise<void> {
  await database
    .deleteFrom('lockCodes')
    .where('profileId', '=', profileId)
    .execute();
}

export async function getLockCodeCreationTime(
  database: Database,
  profileId: string,
): Promise<string | null> {
  const row = await database
    .selectFrom('lockCodes')
    .select('createdAt')
    .where('profileId', '=', profileId)
    .executeTakeFirst();
  return row?.createdAt.toISOString() ?? null;
}

export async function findProfileIdByLockCode(
  database: Database,
  lockCode: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('lockCodes')
    .select('profileId')
    .where('codeHash', '=', hashLockCode(lockCode))
    .executeTakeFirst();
  return row?.profileId;
}
