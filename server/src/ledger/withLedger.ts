import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import {
  withTransaction,
  type PublishingTransaction,
} from '../database/withTransaction';

/** An open database transaction in which the holders of `lockedProfileIds` are locked. */
export interface Ledger
  extends PublishingTransaction, Omit<ServerContext, 'pool' | 'live'> {
  lockedProfileIds: string[];
  /** When the locks were acquired. */
  now: Date;
}

/**
 * Locks in id order, so that opposite transfers cannot deadlock. The no-op update gives each row
 * a new version, which makes a concurrent `postIfUnchanged` skip the holder.
 */
async function lockProfiles(
  database: Database,
  profileIds: string[],
): Promise<void> {
  for (const profileId of profileIds.toSorted()) {
    await database
      .updateTable('profiles')
      .set(({ ref }) => ({ lockedAt: ref('lockedAt') }))
      .where('id', '=', profileId)
      .execute();
  }
}

/**
 * Runs `operation` atomically, serialised with all other money operations of `profileIds`.
 * `operation` must query through `ledger.database` only, and must not call a rail.
 */
export function withLedger<Result>(
  context: ServerContext,
  profileIds: string[],
  operation: (ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  return withTransaction(context, async transaction => {
    await lockProfiles(transaction.database, profileIds);
    return operation({
      ...context,
      ...transaction,
      lockedProfileIds: profileIds,
      now: context.clock.now(),
    });
  });
}

export function assertHolderLocked(ledger: Ledger, profileId: string): void {
  if (!ledger.lockedProfileIds.includes(profileId)) {
    throw new Error(`Profile ${profileId} was not passed to withLedger`);
  }
}
