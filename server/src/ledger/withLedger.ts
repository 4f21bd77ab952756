import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import {
  withTransaction,
  type PublishingTransaction,
} from '../database/withTransaction';
import { sweepErasedHolder } from '../deletion/sweepErasedHolder';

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
 * Returns the ids of those whose personal data is erased.
 */
async function lockProfiles(
  database: Database,
  profileIds: string[],
): Promise<string[]> {
  const erasedProfileIds: string[] = [];
  for (const profileId of profileIds.toSorted()) {
    const profile = await database
      .updateTable('profiles')
      .set(({ ref }) => ({ lockedAt: ref('lockedAt') }))
      .where('id', '=', profileId)
      .returning('erasedAt')
      .executeTakeFirst();
    if (profile?.erasedAt) {
      erasedProfileIds.push(profileId);
    }
  }
  return erasedProfileIds;
}

/**
 * Runs `operation` atomically, serialised with all other money operations of `profileIds`.
 * `operation` must query through `ledger.database` only, and must not call a rail.
 * Whatever it posts to an erased holder moves to suspense before the commit.
 */
export function withLedger<Result>(
  context: ServerContext,
  profileIds: string[],
  operation: (ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  return withTransaction(context, async transaction => {
    const erasedProfileIds = await lockProfiles(
      transaction.database,
      profileIds,
    );
    const ledger = {
      ...context,
      ...transaction,
      lockedProfileIds: profileIds,
      now: context.clock.now(),
    };
    const result = await operation(ledger);
    for (const profileId of erasedProfileIds) {
      await sweepErasedHolder(ledger, profileId);
    }
    return result;
  });
}
