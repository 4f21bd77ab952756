import type { Route } from '@orilla/contract/route';
import { verifyConfirmation } from '../auth/verifyConfirmation';
import type { ServerContext } from '../context';
import { withLedger, type Ledger } from '../ledger/withLedger';
import {
  buildIdempotencyKeyRow,
  findStoredResponse,
  type IdempotentRequest,
  type IdempotentResult,
} from './idempotencyKeys';

/**
 * Runs a money request once. A repeat gets the stored response. Otherwise this verifies the body's
 * `confirmation`, if it has one, and commits the effects of `operation` together with the key.
 * A refusal stores nothing, so its key can be sent again.
 *
 * The caller's profile is locked, and so are `otherProfileIds`.
 */
export async function runIdempotent<Response extends object>(
  context: ServerContext,
  route: Route,
  request: IdempotentRequest,
  operation: (ledger: Ledger) => Promise<IdempotentResult<Response>>,
  otherProfileIds: string[] = [],
): Promise<Response> {
  const { session, body } = request;
  if (body?.confirmation) {
    // A repeat must learn its outcome even if the PIN has been locked or changed since.
    const storedResponse = await findStoredResponse<Response>(
      context.database,
      route,
      request,
    );
    if (storedResponse) {
      return storedResponse;
    }
    await verifyConfirmation(context, session, body.confirmation);
  }

  return withLedger(
    context,
    [session.profileId, ...otherProfileIds],
    async ledger => {
      const storedResponse = await findStoredResponse<Response>(
        ledger.database,
        route,
        request,
      );
      if (storedResponse) {
        return storedResponse;
      }
      const result = await operation(ledger);
      await ledger.database
        .insertInto('idempotencyKeys')
        .values(buildIdempotencyKeyRow(route, request, result, ledger.now))
        .execute();
      return result.response;
    },
  );
}
