import { treasuryRoutes } from '@orilla/contract/staff/treasury';
import type { FastifyInstance } from 'fastify';
import { requestApproval } from '../approvals/requestApproval';
import type { ServerContext } from '../context';
import { withTransaction } from '../database/withTransaction';
import { registerRoute } from '../http/registerRoute';
import { listPositions } from './listPositions';
import { listPriceChanges } from './listPriceChanges';
import { setTreasuryPrice } from './setTreasuryPrice';
import { tradeApproval } from './tradeApproval';

export function registerTreasuryRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, treasuryRoutes.listPositions, async () => ({
    items: await listPositions(context),
    exposureLimit: context.settings.HOUSE_EXPOSURE_LIMIT_EUR,
  }));

  registerRoute(api, treasuryRoutes.listPriceChanges, ({ query }) =>
    listPriceChanges(context.database, query),
  );

  registerRoute(api, treasuryRoutes.setPrice, ({ session, body }) =>
    withTransaction(context, transaction =>
      setTreasuryPrice(transaction, session, body),
    ),
  );

  registerRoute(api, treasuryRoutes.recordTrade, ({ session, body }) =>
    withTransaction(context, async transaction => ({
      approvalId: await requestApproval(transaction, session, {
        kind: tradeApproval,
        payload: body,
      }),
    })),
  );
}
