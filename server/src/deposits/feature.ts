import type { Feature } from '../Feature';
import { registerDepositRoutes } from './routes';

export const depositsFeature: Feature = {
  registerRoutes: registerDepositRoutes,
};
