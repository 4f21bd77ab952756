import type { Feature } from '../Feature';
import { registerPayoutRoutes } from './routes';

export const payoutsFeature: Feature = { registerRoutes: registerPayoutRoutes };
