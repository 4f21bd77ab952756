import { payoutRoutes } from '@orilla/contract/payouts';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import type { PayoutDraft } from '../../types/Payout';
import { usePayeeCheck } from '../beneficiaries/usePayeeCheck';
import { useMoneyRequest } from '../moneyRequest/useMoneyRequest';
import {
  usePaymentReview,
  type PaymentReview,
} from '../moneyRequest/usePaymentReview';
import { useConversion } from '../quote/useConversion';
import { useAmountFormat } from '../useAmountFormat';
import { usePayoutCheck, type PayoutCheck } from './usePayoutCheck';

interface PayoutReview extends PaymentReview<PayoutCheck> {
  confirmPayout(): void;
}

export function usePayoutReview({
  kind,
  beneficiary,
  terms,
}: PayoutDraft): PayoutReview {
  const { t } = useTranslation('send');
  const api = useApi();
  const { formatAmount } = useAmountFormat();
  const moneyRequest = useMoneyRequest();
  const { submitRequest, isSubmitting } = moneyRequest;
  const conversion = useConversion(terms, moneyRequest);
  const check = usePayoutCheck(beneficiary, conversion, { isSubmitting });
  const payeeCheck = usePayeeCheck(beneficiary);
  const { id: beneficiaryId, name, currency } = beneficiary;
  const { toAmount: amount, liveQuote } = conversion;

  const review = usePaymentReview(moneyRequest, conversion, check);
  const isPayeeChecked =
    !payeeCheck.isLoading && payeeCheck.data?.result !== 'account_not_found';
  const canConfirm = review.canConfirm && isPayeeChecked;

  function confirmPayout(): void {
    if (!canConfirm || amount === null) {
      return;
    }
    // The request keeps this quote even if it expires while the PIN is typed.
    const funding = liveQuote.quote
      ? { quoteId: liveQuote.quote.id }
      : { amount };
    submitRequest({
      confirmationTitle: t(`confirmation.${kind}`, {
        amount: formatAmount(amount, currency),
        name,
      }),
      async sendConfirmed(idempotencyKey, confirmation) {
        const transaction = await (kind === 'withdrawal'
          ? api.request(payoutRoutes.createWithdrawal, {
              body: { beneficiaryId, currency, amount, confirmation },
              idempotencyKey,
            })
          : api.request(payoutRoutes.createTransfer, {
              body: { beneficiaryId, ...funding, confirmation },
              idempotencyKey,
            }));
        return transaction.id;
      },
    });
  }

  return { ...review, canConfirm, confirmPayout };
}
