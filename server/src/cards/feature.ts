import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import { registerCardOrderRoutes } from './orderRoutes';
import { registerCardRoutes } from './routes';
import { registerStaffCardRoutes } from './staffRoutes';
import { syncCard, syncCardJob } from './syncCard';

export const cardsFeature: Feature = {
  registerRoutes(api, context) {
    registerCardOrderRoutes(api, context);
    registerCardRoutes(api, context);
    registerStaffCardRoutes(api, context);
  },
  jobHandlers: [createJobHandler(syncCardJob, syncCard)],
};
