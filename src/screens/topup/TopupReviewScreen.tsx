import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopupPayment } from '../../hooks/topup/useTopupPayment';
import type { ScreenProps } from '../../navigation/types';
import ServiceReview from '../bills/ServiceReview';
import TopupDetailList from './TopupDetailList';

export default function TopupReviewScreen({
  route,
}: ScreenProps<'TopupReview'>): ReactElement {
  const { t } = useTranslation('activity');
  const { phone, carrier, amount } = route.params;
  const topup = {
    country: carrier.country,
    phone,
    carrier: carrier.name,
    amount,
  };
  const payment = useTopupPayment(topup);

  return (
    <ServiceReview
      payment={payment}
      name={t('types.topup')}
      details={<TopupDetailList topup={topup} />}
    />
  );
}
