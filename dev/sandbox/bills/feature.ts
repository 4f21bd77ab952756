import type { Feature } from '../../../server/src/Feature';
import { createJobHandler } from '../../../server/src/jobs/job';
import { registerPartnerBillRoutes } from './partnerRoutes';
import {
  settleServicePayment,
  settleServicePaymentJob,
} from './servicePayments';

export const billsFeature: Feature = {
  registerRoutes: registerPartnerBillRoutes,
  jobHandlers: [
    createJobHandler(settleServicePaymentJob, settleServicePayment),
  ],
};
