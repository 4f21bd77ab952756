import { emptySchema } from '@orilla/contract/common';
import type { Feature } from '../../../server/src/Feature';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { createJobHandler } from '../../../server/src/jobs/job';
import { rateCalls } from './contract';
import { listRates, pinRates, refreshRates, unpinRates } from './updateRates';

const refreshRatesJob = {
  name: 'sandbox_refresh_rates',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

export const ratesFeature: Feature = {
  registerRoutes(api, context) {
    const getRateList = async () => ({
      items: await listRates(context.database),
    });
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
  jobHandlers: [createJobHandler(refreshRatesJob, refreshRates)],
};
