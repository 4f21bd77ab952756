import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import {
  advancePlan,
  advancePlanJob,
  enqueueDuePlans,
  enqueueDuePlansJob,
} from './advancePlans';
import { registerPlanRoutes } from './routes';
import { registerRunRoutes } from './runRoutes';

export const plansFeature: Feature = {
  registerRoutes(api, context) {
    registerPlanRoutes(api, context);
    registerRunRoutes(api, context);
  },
  jobHandlers: [
    createJobHandler(enqueueDuePlansJob, enqueueDuePlans),
    createJobHandler(advancePlanJob, advancePlan),
  ],
};
