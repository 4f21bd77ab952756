import type { BillCountry, Biller } from '@orilla/contract/billers';
import type { Carrier } from '@orilla/contract/topups';
import BillAmountScreen from '../../screens/bills/BillAmountScreen';
import BillInvoicesScreen from '../../screens/bills/BillInvoicesScreen';
import BillReferenceScreen from '../../screens/bills/BillReferenceScreen';
import BillReviewScreen from '../../screens/bills/BillReviewScreen';
import BillsScreen from '../../screens/bills/BillsScreen';
import TopupAmountScreen from '../../screens/topup/TopupAmountScreen';
import TopupReviewScreen from '../../screens/topup/TopupReviewScreen';
import TopupScreen from '../../screens/topup/TopupScreen';
import type { Bill } from '../../types/Bill';
import type { FlowScreens } from '../types';

export type BillParams = {
  Bills: { country?: BillCountry } | undefined;
  BillReference: { biller: Biller };
  /** Reviews an invoice of a biller with fetched amounts. */
  BillInvoices: { bill: Bill };
  BillAmount: { bill: Bill; amount?: string };
  /** Reviews an entered amount. */
  BillReview: { bill: Bill; amount: string };
  Topup: { country: BillCountry };
  TopupAmount: { phone: string; carrier: Carrier; amount?: string };
  TopupReview: { phone: string; carrier: Carrier; amount: string };
};

export const billScreens: FlowScreens<BillParams> = {
  Bills: BillsScreen,
  BillReference: BillReferenceScreen,
  BillInvoices: BillInvoicesScreen,
  BillAmount: BillAmountScreen,
  BillReview: BillReviewScreen,
  Topup: TopupScreen,
  TopupAmount: TopupAmountScreen,
  TopupReview: TopupReviewScreen,
};
