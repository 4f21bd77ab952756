import { ApiError } from '@orilla/contract/errors';
import { paymentRequestRoutes as routes } from '@orilla/contract/paymentRequests';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';
import { registerRoute } from '../http/registerRoute';
import { withLedger } from '../ledger/withLedger';
import { toTransaction } from '../transactions/toTransaction';
import { createPaymentRequest } from './createPaymentRequest';
import { selectMatchingPayments } from './matchingPayments';
import { markRequestPaid } from './requestStatus';
import type { PaymentRequestRow } from './tables';
import { toPaymentRequest } from './toPaymentRequest';

function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'The payment request does not exist');
}

function getOwnRequest(
  database: Database,
  profileId: string,
  id: string,
): Promise<PaymentRequestRow> {
  return database
    .selectFrom('paymentRequests')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function registerPaymentRequestRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database, clock } = context;

  registerRoute(api, routes.listPaymentRequests, async ({ session, query }) => {
    const page = await selectPageById(
      database
        .selectFrom('paymentRequests')
        .selectAll()
        .where('profileId', '=', session.profileId),
      'id',
      query,
    );
    return mapPage(page, row => toPaymentRequest(context, row));
  });

  registerRoute(api, routes.createPaymentRequest, async ({ session, body }) => {
    const row = await createPaymentRequest(context, session.profileId, body);
    return toPaymentRequest(context, row);
  });

  registerRoute(api, routes.getPaymentRequest, async ({ session, params }) => {
    const row = await getOwnRequest(database, session.profileId, params.id);
    return toPaymentRequest(context, row);
  });

  registerRoute(
    api,
    routes.listMatchingPayments,
    async ({ session, params, query }) => {
      const row = await getOwnRequest(database, session.profileId, params.id);
      const payments = selectMatchingPayments(database, row);
      return mapPage(
        await selectPageById(payments, 'id', query),
        toTransaction,
      );
    },
  );

  registerRoute(
    api,
    routes.markRequestPaid,
    async ({ session: { profileId }, params, body }) => {
      const row = await withLedger(context, [profileId], async ledger =>
        markRequestPaid(
          ledger,
          await getOwnRequest(ledger.database, profileId, params.id),
          body.transactionId,
        ),
      );
      return toPaymentRequest(context, row);
    },
  );

  registerRoute(
    api,
    routes.revokePaymentRequest,
    async ({ session, params }) => {
      const row = await database
        .updateTable('paymentRequests')
        .set({ revokedAt: clock.now() })
        .where('profileId', '=', session.profileId)
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirstOrThrow(createNotFoundError);
      return toPaymentRequest(context, row);
    },
  );
}
