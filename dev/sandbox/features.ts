import type { Feature } from '../../server/src/Feature';
import { accountsFeature } from './accounts/feature';
import { balancesFeature } from './balances/feature';
import { billsFeature } from './bills/feature';
import { cardsFeature } from './cards/feature';
import { depositsFeature } from './deposits/feature';
import { ibansFeature } from './ibans/feature';
import { partnerEventsFeature } from './partner/partnerEvents';
import { payeeNamesFeature } from './payeeNames/feature';
import { payoutsFeature } from './payouts/feature';
import { plansFeature } from './plans/feature';
import { ratesFeature } from './rates/feature';
import { securityFeature } from './security/feature';
import { staffFeature } from './staff/feature';

export const SANDBOX_FEATURES: Feature[] = [
  accountsFeature,
  staffFeature,
  securityFeature,
  ratesFeature,
  depositsFeature,
  ibansFeature,
  payoutsFeature,
  payeeNamesFeature,
  billsFeature,
  plansFeature,
  partnerEventsFeature,
  cardsFeature,
  balancesFeature,
];
