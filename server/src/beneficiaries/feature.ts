import type { Feature } from '../Feature';
import { registerBeneficiaryRoutes } from './routes';

export const beneficiariesFeature: Feature = {
  registerRoutes: registerBeneficiaryRoutes,
};
