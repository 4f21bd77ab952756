import { transactionRoutes } from '@orilla/contract/transactions';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { resolveIdempotencyKey } from '../idempotency/resolveIdempotencyKey';
import { getReceipt } from './getReceipt';
import { listTransactions } from './listTransactions';

export function registerTransactionRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, transactionRoutes.listTransactions, ({ session, query }) =>
    listTransactions(context.database, session.profileId, query),
  );
  registerRoute(api, transactionRoutes.getReceipt, ({ session, params }) =>
    getReceipt(context.database, session.profileId, params.id),
  );
  registerRoute(
    api,
    transactionRoutes.resolveIdempotencyKey,
    ({ session, body }) =>
      resolveIdempotencyKey(context, session.profileId, body.key),
  );
}
