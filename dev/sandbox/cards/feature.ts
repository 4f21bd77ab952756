import type { Feature } from '../../../server/src/Feature';
import { registerCardControlRoutes } from './controlRoutes';
import { registerPartnerCardRoutes } from './partnerRoutes';

export const cardsFeature: Feature = {
  registerRoutes(api, context) {
    registerCardControlRoutes(api, context);
    registerPartnerCardRoutes(api, context);
  },
};
