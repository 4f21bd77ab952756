import { ApiError } from '@orilla/contract/errors';
import { paymentRequestRoutes as routes } from '@orilla/contract/paymentRequests';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';
import { registerRoute } from '../http/registerRoute';
import { createPaymentRequest } from './createPaymentRequest';
import { reopenRequest } from './requestStatus';
import { toPaymentRequest } from './toPaymentRequest';

function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'The payment request does not exist');
}

export function registerPaymentRequestRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database, clock } = context;
  const selectOwnRequests = (profileId: string) =>
    database
      .selectFrom('paymentRequests')
      .selectAll()
      .where('profileId', '=', profileId);
  const getOwnRequest = (profileId: string, id: string) =>
    selectOwnRequests(profileId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(createNotFoundError);

  registerRoute(api, routes.listPaymentRequests, async ({ session, query }) => {
    const page = await selectPageById(
      selectOwnRequests(session.profileId),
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
    const row = await getOwnRequest(session.profileId, params.id);
    return toPaymentRequest(context, row);
  });

  registerRoute(
    api,
    routes.reopenPaymentRequest,
    async ({ session, params, body: { transactionId } }) => {
      const row = await getOwnRequest(session.profileId, params.id);
      if (row.transactionId !== transactionId) {
        return toPaymentRequest(context, row);
      }
      const reopenedRow = await reopenRequest(
        { database, now: clock.now() },
        transactionId,
      );
      return toPaymentRequest(context, reopenedRow ?? row);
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
