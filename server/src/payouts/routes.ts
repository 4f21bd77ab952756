import { payoutRoutes } from '@orilla/contract/payouts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { runIdempotent } from '../idempotency/runIdempotent';
import { createTransfer, createWithdrawal } from './createPayout';
import { listPayoutMethods } from './payoutMethods';

export function registerPayoutRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, payoutRoutes.listPayoutMethods, async () => ({
    items: listPayoutMethods(context),
    nextCursor: null,
  }));

  registerRoute(api, payoutRoutes.createWithdrawal, input =>
    runIdempotent(
      context,
      payoutRoutes.createWithdrawal,
      input,
      async ledger => {
        const response = await createWithdrawal(
          ledger,
          input.session.profileId,
          input.body,
        );
        return { response, transactionId: response.id };
      },
    ),
  );

  registerRoute(api, payoutRoutes.createTransfer, input =>
    runIdempotent(context, payoutRoutes.createTransfer, input, async ledger => {
      const response = await createTransfer(
        ledger,
        input.session.profileId,
        input.body,
      );
      return { response, transactionId: response.id };
    }),
  );
}
