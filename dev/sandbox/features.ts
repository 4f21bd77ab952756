import type { Feature } from '../../server/src/Feature';
import { accountsFeature } from './accounts/feature';
import { ratesFeature } from './rates/feature';

export const SANDBOX_FEATURES: Feature[] = [accountsFeature, ratesFeature];
