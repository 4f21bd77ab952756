import { stuckPaymentRoutes } from '@orilla/contract/staff/stuckPayments';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import {
  getPayment,
  listPaymentEvents,
  listStuckPayments,
} from './listPayments';
import { requestEnquiry, requestSettlement } from './staffActions';

export const stuckPaymentsFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, stuckPaymentRoutes.listPayments, ({ query }) =>
      listStuckPayments(context, query),
    );
    registerRoute(api, stuckPaymentRoutes.getPayment, async ({ params }) => ({
      ...(await getPayment(context, params.id)),
      events: await listPaymentEvents(context.database, params.id),
    }));
    registerRoute(
      api,
      stuckPaymentRoutes.enquirePayment,
      async ({ session, params }) => {
        await requestEnquiry(context, session, params.id);
        return {};
      },
    );
    registerRoute(
      api,
      stuckPaymentRoutes.requestSettlement,
      async ({ session, params, body }) => ({
        approvalId: await requestSettlement(context, session, params.id, body),
      }),
    );
  },
};
