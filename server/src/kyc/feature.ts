import type { Feature } from '../Feature';
import { registerKycRoutes } from './routes';

export const kycFeature: Feature = { registerRoutes: registerKycRoutes };
