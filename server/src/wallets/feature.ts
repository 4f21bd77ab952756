import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import { publishWalletStatus, publishWalletStatusJob } from './restrictions';
import { registerWalletRoutes } from './routes';

export const walletsFeature: Feature = {
  registerRoutes: registerWalletRoutes,
  jobHandlers: [createJobHandler(publishWalletStatusJob, publishWalletStatus)],
};
