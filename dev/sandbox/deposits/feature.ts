import type { Feature } from '../../../server/src/Feature';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { createJobHandler } from '../../../server/src/jobs/job';
import { deliverDeposit } from '../balances/railMovements';
import { finishCheckout, getCheckout } from './checkouts';
import { depositCalls } from './contract';
import { registerPartnerDepositRoutes } from './partnerRoutes';
import { finalizeDepositJob, sendDeposit } from './sendDeposit';

export const depositsFeature: Feature = {
  registerRoutes(api, context) {
    const { database } = context;
    registerRoute(api, depositCalls.sendDeposit, async ({ body }) => {
      await sendDeposit(context, body);
      return {};
    });
    registerRoute(api, depositCalls.getCheckout, ({ params }) =>
      getCheckout(database, params.id),
    );
    registerRoute(
      api,
      depositCalls.finishCheckout,
      async ({ params, body }) => ({
        returnUrl: await finishCheckout(database, params.id, body.result),
      }),
    );
    registerPartnerDepositRoutes(api, context);
  },
  jobHandlers: [createJobHandler(finalizeDepositJob, deliverDeposit)],
};
