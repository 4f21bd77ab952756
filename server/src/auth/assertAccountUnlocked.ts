import { ApiError } from '@orilla/contract/errors';
import type { Database } from '../database/tables';

/** After the lock code is used, no credential is trusted until a recovery completes. */
export async function assertAccountUnlocked(
  database: Database,
  profileId: string,
): Promise<void> {
  const { lockedAt } = await database
    .selectFrom('profiles')
    .select('lockedAt')
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow();
  if (lockedAt) {
    throw new ApiError('account_locked', 'The account is locked');
  }
}
