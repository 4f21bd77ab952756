import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type {
  Plan,
  PlanCurrency,
  PlanItem,
  PlanPreview,
} from '@orilla/contract/plans';
import PlanAmountScreen from '../../screens/plans/PlanAmountScreen';
import PlanBeneficiaryScreen from '../../screens/plans/PlanBeneficiaryScreen';
import PlanBillScreen from '../../screens/plans/PlanBillScreen';
import PlanCapScreen from '../../screens/plans/PlanCapScreen';
import PlanEditScreen from '../../screens/plans/PlanEditScreen';
import PlanReviewScreen from '../../screens/plans/PlanReviewScreen';
import PlanRunScreen from '../../screens/plans/PlanRunScreen';
import PlanScreen from '../../screens/plans/PlanScreen';
import PlanTopupScreen from '../../screens/plans/PlanTopupScreen';
import type { PlanDraft } from '../../types/PlanDraft';
import type { FlowScreens } from '../types';

export type PlanParams = {
  Plan: { currency: PlanCurrency };
  PlanReview: { plan: Plan; preview: PlanPreview };
  /** Shows the run that started this payment. */
  PlanRun: { transactionId: string };
  /** `item` and `costCap` are merged into the draft. */
  PlanEdit: { currency: PlanCurrency; item?: PlanItem; costCap?: string };
  /** `AddBeneficiary` returns `beneficiary`, and the `amount` of a payment request. */
  PlanBeneficiary: {
    currency: PlanCurrency;
    beneficiary?: Beneficiary;
    amount?: string;
  };
  PlanBill: { currency: PlanCurrency };
  PlanTopup: { currency: PlanCurrency };
  /** A newly chosen `beneficiary` has its name checked against the account. */
  PlanAmount: {
    currency: PlanCurrency;
    item: PlanItem;
    beneficiary?: Beneficiary;
  };
  PlanCap: { currency: PlanCurrency; draft: PlanDraft };
};

export const planScreens: FlowScreens<PlanParams> = {
  Plan: PlanScreen,
  PlanReview: PlanReviewScreen,
  PlanRun: PlanRunScreen,
  PlanEdit: PlanEditScreen,
  PlanBeneficiary: PlanBeneficiaryScreen,
  PlanBill: PlanBillScreen,
  PlanTopup: PlanTopupScreen,
  PlanAmount: PlanAmountScreen,
  PlanCap: PlanCapScreen,
};
