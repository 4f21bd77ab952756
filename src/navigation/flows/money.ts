import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { Currency } from '@orilla/contract/currency';
import type { Checkout } from '@orilla/contract/deposits';
import CheckoutScreen from '../../screens/deposit/CheckoutScreen';
import DepositScreen from '../../screens/deposit/DepositScreen';
import ExchangeScreen from '../../screens/exchange/ExchangeScreen';
import RequestStatusScreen from '../../screens/moneyRequest/RequestStatusScreen';
import RateHistoryScreen from '../../screens/rates/RateHistoryScreen';
import PayoutAmountScreen from '../../screens/send/PayoutAmountScreen';
import PayoutBeneficiaryScreen from '../../screens/send/PayoutBeneficiaryScreen';
import PayoutReviewScreen from '../../screens/send/PayoutReviewScreen';
import type { PayoutDraft, PayoutPrefill } from '../../types/Payout';
import type { FlowScreens } from '../types';

/** With a `beneficiary` the flow skips to the amount. `amount` is in the beneficiary's currency. */
type PayoutEntryParams =
  | { currency?: Currency; beneficiary?: Beneficiary; amount?: string }
  | undefined;

export type MoneyParams = {
  Deposit: { currency?: Currency; amount?: string } | undefined;
  Checkout: { checkout: Checkout };
  Exchange: { currency?: Currency; to?: Currency } | undefined;
  RateHistory: { from: Currency; to: Currency };
  Send: PayoutEntryParams;
  Withdraw: PayoutEntryParams;
  PayoutAmount: PayoutPrefill;
  PayoutReview: PayoutDraft;
  RequestStatus: { idempotencyKey: string };
};

export const moneyScreens: FlowScreens<MoneyParams> = {
  Deposit: DepositScreen,
  Checkout: CheckoutScreen,
  Exchange: ExchangeScreen,
  RateHistory: RateHistoryScreen,
  Send: PayoutBeneficiaryScreen,
  Withdraw: PayoutBeneficiaryScreen,
  PayoutAmount: PayoutAmountScreen,
  PayoutReview: PayoutReviewScreen,
  RequestStatus: RequestStatusScreen,
};
