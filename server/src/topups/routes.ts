import { topupRoutes } from '@orilla/contract/topups';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { runIdempotent } from '../idempotency/runIdempotent';
import { exchangeShortfall } from '../servicePayments/startServicePayment';
import { listCarriers } from './listCarriers';
import { listRecentTopups } from './listRecentTopups';
import { startTopup } from './startTopup';

export function registerTopupRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, topupRoutes.listCarriers, async () => ({
    items: await listCarriers(context.database),
    nextCursor: null,
  }));

  registerRoute(api, topupRoutes.listRecentTopups, async ({ session }) => ({
    items: await listRecentTopups(context.database, session.profileId),
    nextCursor: null,
  }));

  registerRoute(api, topupRoutes.createTopup, input =>
    runIdempotent(context, topupRoutes.createTopup, input, async ledger => {
      const { profileId } = input.session;
      const response = await startTopup(ledger, profileId, {
        ...input.body,
        exchange: await exchangeShortfall(
          ledger,
          profileId,
          input.body.quoteId,
        ),
      });
      return { response, transactionId: response.id };
    }),
  );
}
