import type { Database } from '../database/tables';

/** Also clears the failure counts and any PIN lock. */
export async function replacePin(
  database: Database,
  profileId: string,
  hash: string,
): Promise<void> {
  await database
    .updateTable('pins')
    .set({ hash, failureCount: 0, lockCount: 0, signInFailureCount: 0 })
    .where('profileId', '=', profileId)
    .execute();
  await database
    .updateTable('profiles')
    .set({ pinLockedUntil: null })
    .where('id', '=', profileId)
    .execute();
}
