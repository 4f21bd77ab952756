import { instantTransferRoutes } from '@orilla/contract/instantTransfers';
import type { Recipient } from '@orilla/contract/usernames';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import type { ConversionTerms } from '../../types/ConversionTerms';
import { useOutflowCheck } from '../amountEntry/useOutflowCheck';
import { useMoneyRequest } from '../moneyRequest/useMoneyRequest';
import {
  usePaymentReview,
  type PaymentReview,
} from '../moneyRequest/usePaymentReview';
import { useConversion } from '../quote/useConversion';
import { useAmountFormat } from '../useAmountFormat';

interface InstantTransferReview extends PaymentReview {
  confirmTransfer(): void;
}

export function useInstantTransferReview(
  recipient: Recipient,
  terms: ConversionTerms,
): InstantTransferReview {
  const { t } = useTranslation('send');
  const api = useApi();
  const { formatAmount } = useAmountFormat();
  const moneyRequest = useMoneyRequest();
  const conversion = useConversion(terms, moneyRequest);
  const check = useOutflowCheck(conversion, moneyRequest);
  const review = usePaymentReview(moneyRequest, conversion, check);
  const { to: currency, toAmount: amount, liveQuote } = conversion;

  function confirmTransfer(): void {
    if (!review.canConfirm || amount === null) {
      return;
    }
    const funding = liveQuote.quote
      ? { quoteId: liveQuote.quote.id }
      : { currency, amount };
    moneyRequest.submitRequest({
      confirmationTitle: t('confirmation.send', {
        amount: formatAmount(amount, currency),
        name: `@${recipient.username}`,
      }),
      async sendConfirmed(idempotencyKey, confirmation) {
        const transaction = await api.request(
          instantTransferRoutes.createInstantTransfer,
          {
            body: { recipientId: recipient.id, funding, confirmation },
            idempotencyKey,
          },
        );
        return transaction.id;
      },
    });
  }

  return { ...review, confirmTransfer };
}
