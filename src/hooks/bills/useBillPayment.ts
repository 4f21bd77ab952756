import { BILL_CURRENCIES } from '@orilla/contract/billers';
import { billRoutes } from '@orilla/contract/bills';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { hasErrorCode } from '../../services/hasErrorCode';
import type { Bill } from '../../types/Bill';
import { useAmountFormat } from '../useAmountFormat';
import { getEnquiryOptions } from './useBillEnquiry';
import type { ServicePayment } from './useServicePayment';

export function useBillPayment(
  bill: Bill,
  amount: string,
  invoiceNumber?: string,
): ServicePayment {
  const { t } = useTranslation('bills');
  const api = useApi();
  const queryClient = useQueryClient();
  const { formatAmount } = useAmountFormat();
  const { biller, customerRef } = bill;
  const currency = BILL_CURRENCIES[biller.country];
  const { queryKey } = getEnquiryOptions(api, bill);
  const request = { billerId: biller.id, customerRef, invoiceNumber, amount };

  return {
    currency,
    amount,
    confirmationTitle: t('review.confirmation', {
      amount: formatAmount(amount, currency),
      name: biller.name,
    }),
    async send(idempotencyKey, approval) {
      // A refetch now would remove the invoice, and its review, before the reply arrives.
      await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
      try {
        return await api.request(billRoutes.createBillPayment, {
          body: { ...request, ...approval },
          idempotencyKey,
        });
      } catch (error) {
        if (
          hasErrorCode(error, 'invoice_amount_changed', 'invoice_already_paid')
        ) {
          await queryClient.refetchQueries({ queryKey });
        }
        throw error;
      }
    },
  };
}
