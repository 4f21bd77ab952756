import type { LiveEvent } from '@orilla/contract/liveEvents';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { LivePublisher } from '../live/LivePublisher';

/** An open database transaction in which the holders of `lockedProfileIds` are locked. */
export interface Ledger extends Omit<ServerContext, 'pool' | 'live'> {
  lockedProfileIds: string[];
  /** When the locks were acquired. */
  now: Date;
  /** Buffers events until the commit, and discards them on rollback. */
  live: Pick<LivePublisher, 'publish'>;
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
export async function withLedger<Result>(
  context: ServerContext,
  profileIds: string[],
  operation: (ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  const events: [profileId: string, event: LiveEvent][] = [];
  const result = await context.database
    .transaction()
    .execute(async database => {
      await lockProfiles(database, profileIds);
      return operation({
        ...context,
        database,
        lockedProfileIds: profileIds,
        now: context.clock.now(),
        live: {
          publish: (profileId, event) => events.push([profileId, event]),
        },
      });
    });
  for (const [profileId, event] of events) {
    context.live.publish(profileId, event);
  }
  return result;
}

export function assertHolderLocked(ledger: Ledger, profileId: string): void {
  if (!ledger.lockedProfileIds.includes(profileId)) {
    throw new Error(`Profile ${profileId} was not passed to withLedger`);
  }
}
