import type { Feature } from '../../../server/src/Feature';
import { createJobHandler } from '../../../server/src/jobs/job';
import { registerPayoutControlRoutes } from './controlRoutes';
import { registerPartnerPayoutRoutes } from './partnerRoutes';
import { settlePayout, settlePayoutJob } from './settlePayout';

export const payoutsFeature: Feature = {
  registerRoutes(api, context) {
    registerPayoutControlRoutes(api, context);
    registerPartnerPayoutRoutes(api, context);
  },
  jobHandlers: [createJobHandler(settlePayoutJob, settlePayout)],
};
