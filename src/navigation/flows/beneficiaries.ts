import type { Currency } from '@orilla/contract/currency';
import AddBeneficiaryScreen from '../../screens/beneficiaries/AddBeneficiaryScreen';
import BeneficiariesScreen from '../../screens/beneficiaries/BeneficiariesScreen';
import type { FlowScreens } from '../types';

export type BeneficiaryParams = {
  Beneficiaries: undefined;
  /** `returnTo` receives the saved beneficiary, and the amount of a payment request. */
  AddBeneficiary:
    | {
        currency?: Currency;
        returnTo?: 'Send' | 'Withdraw' | 'PlanBeneficiary';
      }
    | undefined;
};

export const beneficiaryScreens: FlowScreens<BeneficiaryParams> = {
  Beneficiaries: BeneficiariesScreen,
  AddBeneficiary: AddBeneficiaryScreen,
};
