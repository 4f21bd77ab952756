import type { Feature } from '../Feature';
import { registerProfileRoutes } from './routes';

export const profilesFeature: Feature = {
  registerRoutes: registerProfileRoutes,
};
