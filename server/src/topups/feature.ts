import type { Feature } from '../Feature';
import { registerTopupRoutes } from './routes';

export const topupsFeature: Feature = { registerRoutes: registerTopupRoutes };
