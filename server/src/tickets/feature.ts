import type { Feature } from '../Feature';
import { registerHolderRoutes, registerStaffRoutes } from './routes';

export const ticketsFeature: Feature = {
  registerRoutes(api, context) {
    registerHolderRoutes(api, context);
    registerStaffRoutes(api, context);
  },
};
