import { approvalsFeature } from './approvals/feature';
import { arrivalRulesFeature } from './arrivalRules/feature';
import { auditFeature } from './audit/feature';
import { authFeature } from './auth/feature';
import { balanceLettersFeature } from './balanceLetters/feature';
import { beneficiariesFeature } from './beneficiaries/feature';
import { billersFeature } from './billers/feature';
import { billsFeature } from './bills/feature';
import { cardPaymentsFeature } from './cardPayments/feature';
import { cardsFeature } from './cards/feature';
import { chainAlertsFeature } from './chainAlerts/feature';
import { correctionsFeature } from './corrections/feature';
import { deletionFeature } from './deletion/feature';
import { depositsFeature } from './deposits/feature';
import { exchangeFeature } from './exchange/feature';
import type { Feature } from './Feature';
import { holdersFeature } from './holders/feature';
import { httpFeature } from './http/feature';
import { ibanFeature } from './iban/feature';
import { identityImagesFeature } from './identityImages/feature';
import { incomingFeature } from './incoming/feature';
import { instantTransfersFeature } from './instantTransfers/feature';
import { kycFeature } from './kyc/feature';
import { liveFeature } from './live/feature';
import { locationFeature } from './location/feature';
import { monthlyTotalsFeature } from './monthlyTotals/feature';
import { noticesFeature } from './notices/feature';
import { outgoingFeature } from './outgoing/feature';
import { overviewFeature } from './overview/feature';
import { paymentRequestsFeature } from './paymentRequests/feature';
import { payoutsFeature } from './payouts/feature';
import { plansFeature } from './plans/feature';
import { privacyFeature } from './privacy/feature';
import { profilesFeature } from './profiles/feature';
import { publicPagesFeature } from './publicPages/feature';
import { chainsFeature } from './rails/chains/feature';
import { partnerFeature } from './rails/partner/feature';
import { priceFeedsFeature } from './rails/priceFeeds/feature';
import { sepaFeature } from './rails/sepa/feature';
import { rateAlertsFeature } from './rateAlerts/feature';
import { rateHistoryFeature } from './rateHistory/feature';
import { reconciliationFeature } from './reconciliation/feature';
import { recoveryFeature } from './recovery/feature';
import { restoreFeature } from './restore/feature';
import { restrictionsFeature } from './restrictions/feature';
import { securityFeature } from './security/feature';
import { staffFeature } from './staff/feature';
import { statementsFeature } from './statements/feature';
import { stuckPaymentsFeature } from './stuckPayments/feature';
import { suspenseFeature } from './suspense/feature';
import { ticketsFeature } from './tickets/feature';
import { topupsFeature } from './topups/feature';
import { trackingFeature } from './tracking/feature';
import { transactionsFeature } from './transactions/feature';
import { treasuryFeature } from './treasury/feature';
import { usernamesFeature } from './usernames/feature';
import { walletsFeature } from './wallets/feature';

export const FEATURES: Feature[] = [
  httpFeature,
  authFeature,
  profilesFeature,
  securityFeature,
  recoveryFeature,
  publicPagesFeature,
  beneficiariesFeature,
  liveFeature,
  walletsFeature,
  transactionsFeature,
  exchangeFeature,
  incomingFeature,
  outgoingFeature,
  payoutsFeature,
  depositsFeature,
  usernamesFeature,
  instantTransfersFeature,
  paymentRequestsFeature,
  arrivalRulesFeature,
  trackingFeature,
  partnerFeature,
  chainsFeature,
  staffFeature,
  auditFeature,
  overviewFeature,
  holdersFeature,
  restrictionsFeature,
  approvalsFeature,
  treasuryFeature,
  noticesFeature,
  ticketsFeature,
  suspenseFeature,
  billersFeature,
  billsFeature,
  topupsFeature,
  plansFeature,
  sepaFeature,
  locationFeature,
  identityImagesFeature,
  kycFeature,
  ibanFeature,
  cardsFeature,
  cardPaymentsFeature,
  priceFeedsFeature,
  privacyFeature,
  deletionFeature,
  stuckPaymentsFeature,
  correctionsFeature,
  reconciliationFeature,
  chainAlertsFeature,
  restoreFeature,
  statementsFeature,
  balanceLettersFeature,
  rateHistoryFeature,
  rateAlertsFeature,
  monthlyTotalsFeature,
];
