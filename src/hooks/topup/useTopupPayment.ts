import { BILL_CURRENCIES } from '@orilla/contract/billers';
import { formatPhone } from '@orilla/contract/phone';
import { topupRoutes, type Topup } from '@orilla/contract/topups';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import type { ServicePayment } from '../bills/useServicePayment';
import { useAmountFormat } from '../useAmountFormat';

export function useTopupPayment({
  country,
  phone,
  carrier,
  amount,
}: Topup): ServicePayment {
  const { t } = useTranslation('topup');
  const api = useApi();
  const { formatAmount } = useAmountFormat();
  const currency = BILL_CURRENCIES[country];

  return {
    currency,
    amount,
    confirmationTitle: t('confirmation', {
      amount: formatAmount(amount, currency),
      phone: formatPhone(phone),
    }),
    send: (idempotencyKey, approval) =>
      api.request(topupRoutes.createTopup, {
        body: { phone, carrier, amount, ...approval },
        idempotencyKey,
      }),
  };
}
