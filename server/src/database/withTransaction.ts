import type { ServerContext } from '../context';

/** A context whose `database` is an open transaction. A `Ledger` is one too. */
export type TransactionContext = Pick<
  ServerContext,
  'database' | 'clock' | 'settings'
>;

/** For writes that involve no holder's money. Those that do use `withLedger`. */
export function withTransaction<Result>(
  context: ServerContext,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.database
    .transaction()
    .execute(database => operation({ ...context, database }));
}
