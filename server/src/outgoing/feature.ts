import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import { advanceOutgoingPayment } from './advanceOutgoingPayment';
import { advanceOutgoingPaymentJob } from './scheduleAttempt';

export const outgoingFeature: Feature = {
  jobHandlers: [
    createJobHandler(advanceOutgoingPaymentJob, advanceOutgoingPayment),
  ],
};
