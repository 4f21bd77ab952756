import { emptySchema } from '@orilla/contract/common';
import type { Feature } from '../../../server/src/Feature';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { createJobHandler } from '../../../server/src/jobs/job';
import { rateCalls } from './contract';
import { getFeedPrice } from './marketFeeds';
import {
  listRates,
  pinRates,
  renewTreasuryPrices,
  unpinRates,
} from './updateRates';

const renewTreasuryPricesJob = {
  name: 'sandbox_renew_treasury_prices',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

export const ratesFeature: Feature = {
  registerRoutes(api, context) {
    const getRateList = async () => ({
      items: await listRates(context.database),
    });
    registerRoute(api, rateCalls.getFeedPrice, input =>
      getFeedPrice(context, input),
    );
    registerRoute(api, rateCalls.listRates, getRateList);
    registerRoute(api, rateCalls.pinRates, async ({ body }) => {
      await pinRates(context, body);
      return getRateList();
    });
    registerRoute(api, rateCalls.unpinRates, async () => {
      await unpinRates(context);
      return getRateList();
    });
  },
  jobHandlers: [createJobHandler(renewTreasuryPricesJob, renewTreasuryPrices)],
};
