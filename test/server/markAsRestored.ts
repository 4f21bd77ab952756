import type { ServerContext } from '../../server/src/context';

/** Has the effect of a restore: the database no longer knows its own fingerprint. */
export async function markAsRestored({
  database,
}: ServerContext): Promise<void> {
  await database.deleteFrom('databaseEpochs').execute();
}
