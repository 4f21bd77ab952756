import type { RouteOutput } from '@orilla/contract/route';
import type { transactionRoutes } from '@orilla/contract/transactions';
import type { ServerContext } from '../context';
import { withLedger } from '../ledger/withLedger';
import { findIdempotencyKey } from './idempotencyKeys';

type Resolution = RouteOutput<typeof transactionRoutes.resolveIdempotencyKey>;

/** The answer is final: an unused key is cancelled, so a request still in transit cannot post. */
export function resolveIdempotencyKey(
  context: ServerContext,
  profileId: string,
  key: string,
): Promise<Resolution> {
  return withLedger<Resolution>(
    context,
    [profileId],
    async ({ database, now }) => {
      const row = await findIdempotencyKey(database, profileId, key);
      if (row?.responseJson) {
        return { outcome: 'applied', transactionId: row.transactionId };
      }
      if (!row) {
        await database
          .insertInto('idempotencyKeys')
          .values({ profileId, key, createdAt: now })
          .execute();
      }
      return { outcome: 'cancelled' };
    },
  );
}
