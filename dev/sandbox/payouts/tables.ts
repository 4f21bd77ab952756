import type { PayoutRailName } from '../../../server/src/rails/payout/PayoutRail';
import type { PayoutScenario, PayoutSummary } from './contract';

export interface PayoutRow extends PayoutSummary {
  profileId: string | null;
  rail: PayoutRailName;
  externalRef: string;
}

declare module '../../../server/src/database/tables' {
  interface Tables {
    'sandbox.payouts': PayoutRow;
    'sandbox.payoutScenarios': { profileId: string; scenario: PayoutScenario };
  }
}
