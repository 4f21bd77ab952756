import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import {
  enforceExposureLimits,
  enforceExposureLimitsJob,
} from './enforceExposureLimits';
import { registerTreasuryRoutes } from './routes';

export const treasuryFeature: Feature = {
  registerRoutes: registerTreasuryRoutes,
  jobHandlers: [
    createJobHandler(enforceExposureLimitsJob, enforceExposureLimits),
  ],
};
