import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import {
  deleteExpiredCredentials,
  deleteExpiredCredentialsJob,
} from './deleteExpiredCredentials';
import { registerConfirmationRoutes, registerSignInRoutes } from './routes';

export const authFeature: Feature = {
  registerRoutes(api, context) {
    registerSignInRoutes(api, context);
    registerConfirmationRoutes(api, context);
  },
  jobHandlers: [
    createJobHandler(deleteExpiredCredentialsJob, deleteExpiredCredentials),
  ],
};
