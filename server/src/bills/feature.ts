import type { Feature } from '../Feature';
import { registerBillRoutes } from './routes';

export const billsFeature: Feature = { registerRoutes: registerBillRoutes };
