import type { Feature } from '../Feature';
import { registerRestrictionRoutes } from './routes';

export const restrictionsFeature: Feature = {
  registerRoutes: registerRestrictionRoutes,
};
