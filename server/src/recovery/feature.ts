import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import {
  completeRecoveries,
  completeRecoveriesJob,
} from './completeRecoveries';
import { mailRejection, mailRejectionJob } from './rejectRecovery';
import { registerRecoveryRoutes } from './routes';
import { registerStaffRecoveryRoutes } from './staffRoutes';

export const recoveryFeature: Feature = {
  registerRoutes(api, context) {
    registerRecoveryRoutes(api, context);
    registerStaffRecoveryRoutes(api, context);
  },
  jobHandlers: [
    createJobHandler(completeRecoveriesJob, completeRecoveries),
    createJobHandler(mailRejectionJob, mailRejection),
  ],
};
