import type { Feature } from '../Feature';
import { registerTransactionRoutes } from './routes';

export const transactionsFeature: Feature = {
  registerRoutes: registerTransactionRoutes,
};
