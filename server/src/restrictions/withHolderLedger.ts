import { ApiError } from '@orilla/contract/errors';
import type { ServerContext } from '../context';
import { withLedger, type Ledger } from '../ledger/withLedger';

/** `withLedger` for a `profileId` that comes from a staff request, and so may be unknown or null. */
export async function withHolderLedger<Result>(
  context: ServerContext,
  profileId: string | null,
  operation: (ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  if (profileId === null) {
    return withLedger(context, [], operation);
  }
  await context.database
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Holder "${profileId}" does not exist`),
    );
  return withLedger(context, [profileId], operation);
}
