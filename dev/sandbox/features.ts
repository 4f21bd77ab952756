import type { Feature } from '../../server/src/Feature';
import { accountsFeature } from './accounts/feature';
import { depositsFeature } from './deposits/feature';
import { partnerEventsFeature } from './partner/partnerEvents';
import { payeeNamesFeature } from './payeeNames/feature';
import { payoutsFeature } from './payouts/feature';
import { ratesFeature } from './rates/feature';

export const SANDBOX_FEATURES: Feature[] = [
  accountsFeature,
  ratesFeature,
  depositsFeature,
  payoutsFeature,
  payeeNamesFeature,
  partnerEventsFeature,
];
