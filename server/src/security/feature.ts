import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import { registerContactRoutes } from './contactRoutes';
import { registerLockPage } from './lockPage';
import { completePinResets, completePinResetsJob } from './pinReset';
import { registerPinResetRoutes } from './pinResetRoutes';
import { registerSecurityRoutes } from './routes';
import { sendAlertSms, sendAlertSmsJob } from './securityAlerts';

export const securityFeature: Feature = {
  registerRoutes(api, context) {
    registerSecurityRoutes(api, context);
    registerContactRoutes(api, context);
    registerPinResetRoutes(api, context);
    // Its own scope, so that no other route accepts form bodies.
    api.register(scope => registerLockPage(scope, context));
  },
  jobHandlers: [
    createJobHandler(sendAlertSmsJob, sendAlertSms),
    createJobHandler(completePinResetsJob, completePinResets),
  ],
};
