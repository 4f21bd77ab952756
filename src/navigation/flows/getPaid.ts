import type { Currency } from '@orilla/contract/currency';
import type { Recipient } from '@orilla/contract/usernames';
import GetPaidScreen from '../../screens/getPaid/GetPaidScreen';
import NewPaymentRequestScreen from '../../screens/getPaid/NewPaymentRequestScreen';
import PaymentRequestScreen from '../../screens/getPaid/PaymentRequestScreen';
import FindRecipientScreen from '../../screens/instantTransfer/FindRecipientScreen';
import InstantAmountScreen from '../../screens/instantTransfer/InstantAmountScreen';
import InstantReviewScreen from '../../screens/instantTransfer/InstantReviewScreen';
import type { ConversionTerms } from '../../types/ConversionTerms';
import type { FlowScreens } from '../types';

export type GetPaidParams = {
  GetPaid: undefined;
  NewPaymentRequest: undefined;
  PaymentRequest: { requestId: string };
  FindRecipient: { currency?: Currency };
  InstantAmount: {
    recipient: Recipient;
    currency?: Currency;
    initialTerms?: ConversionTerms;
  };
  InstantReview: { recipient: Recipient; terms: ConversionTerms };
};

export const getPaidScreens: FlowScreens<GetPaidParams> = {
  GetPaid: GetPaidScreen,
  NewPaymentRequest: NewPaymentRequestScreen,
  PaymentRequest: PaymentRequestScreen,
  FindRecipient: FindRecipientScreen,
  InstantAmount: InstantAmountScreen,
  InstantReview: InstantReviewScreen,
};
