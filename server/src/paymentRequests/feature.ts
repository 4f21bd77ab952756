import type { Feature } from '../Feature';
import { registerRequestPage } from './requestPage';
import { registerPaymentRequestRoutes } from './routes';

export const paymentRequestsFeature: Feature = {
  registerRoutes(api, context) {
    registerPaymentRequestRoutes(api, context);
    registerRequestPage(api, context);
  },
};
