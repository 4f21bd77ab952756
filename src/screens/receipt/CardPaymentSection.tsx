import type { CardPayment } from '@orilla/contract/cardPayments';
import { getCountryName } from '@orilla/contract/countryNames';
import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import { useMerchantAmount } from '../../hooks/cards/useMerchantAmount';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';

interface CardPaymentSectionProps {
  payment: CardPayment;
  walletCurrency: Currency;
}

export default function CardPaymentSection({
  payment,
  walletCurrency,
}: CardPaymentSectionProps): ReactElement {
  const { t } = useTranslation(['cards', 'receipt']);
  const language = useLanguage();
  const { formatAmount, formatRate } = useAmountFormat();
  const { formatAbsoluteDateTime } = useDateFormat();
  const merchantAmount = useMerchantAmount(payment);
  const {
    merchantCurrency,
    billingAmount,
    billingCurrency,
    networkRate,
    rate,
    holdExpiresAt,
  } = payment;

  return (
    <DetailList>
      {(merchantCurrency !== walletCurrency ||
        billingCurrency !== walletCurrency) && (
        <DetailRow label={t('receipt.merchantAmount')} value={merchantAmount} />
      )}
      {merchantCurrency !== billingCurrency && networkRate !== null && (
        <>
          <DetailRow
            label={t('receipt.networkRate')}
            value={formatRate({
              from: billingCurrency,
              to: merchantCurrency,
              rate: networkRate,
            })}
          />
          <DetailRow
            label={t('receipt.billingAmount')}
            value={formatAmount(billingAmount, billingCurrency)}
          />
        </>
      )}
      {walletCurrency !== billingCurrency && (
        <DetailRow
          label={t('receipt.rate')}
          value={formatRate({
            from: walletCurrency,
            to: billingCurrency,
            rate,
          })}
        />
      )}
      <DetailRow
        label={t('receipt.card')}
        value={`${t(`programs.${payment.program}.name`)} ···· ${payment.last4 ?? ''}`}
      />
      <DetailRow
        label={t('receipt.place')}
        value={`${t(`receipt.channels.${payment.channel}`)} · ${getCountryName(payment.merchant.country, language)}`}
      />
      <DetailRow
        label={t('receipt:rows.fee')}
        value={formatAmount('0', walletCurrency)}
      />
      {holdExpiresAt !== null && (
        <DetailRow
          label={t('receipt.heldUntil')}
          value={formatAbsoluteDateTime(holdExpiresAt)}
        />
      )}
    </DetailList>
  );
}
