import { depositRoutes } from '@orilla/contract/deposits';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { createCheckout } from './createCheckout';
import { getDepositInstructions } from './getDepositInstructions';

export function registerDepositRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(
    api,
    depositRoutes.getDepositInstructions,
    ({ session, query }) =>
      getDepositInstructions(context, session.profileId, query),
  );
  registerRoute(
    api,
    depositRoutes.createCheckout,
    ({ session, body, idempotencyKey }) =>
      createCheckout(context, session.profileId, { ...body, idempotencyKey }),
  );
}
