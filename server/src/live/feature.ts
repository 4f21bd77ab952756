import type { Feature } from '../Feature';
import { registerLiveRoutes } from './routes';

export const liveFeature: Feature = { registerRoutes: registerLiveRoutes };
