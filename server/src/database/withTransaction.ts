import type { LiveEvent } from '@orilla/contract/liveEvents';
import type { ServerContext } from '../context';
import type { LivePublisher } from '../live/LivePublisher';

/** A context whose `database` is an open transaction. A `Ledger` is one too. */
export type TransactionContext = Pick<
  ServerContext,
  'database' | 'clock' | 'settings'
>;

export interface PublishingTransaction extends TransactionContext {
  /** Buffers events until the commit, and discards them on rollback. */
  live: Pick<LivePublisher, 'publish'>;
}

/** For writes that involve no holder's money. Those that do use `withLedger`. */
export async function withTransaction<Result>(
  context: ServerContext,
  operation: (transaction: PublishingTransaction) => Promise<Result>,
): Promise<Result> {
  const events: [profileId: string, event: LiveEvent][] = [];
  const live: PublishingTransaction['live'] = {
    publish: (profileId, event) => events.push([profileId, event]),
  };
  const result = await context.database
    .transaction()
    .execute(database => operation({ ...context, database, live }));
  for (const [profileId, event] of events) {
    context.live.publish(profileId, event);
  }
  return result;
}
