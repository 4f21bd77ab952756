import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TextLink from '../../components/TextLink';
import { useBillEnquiry } from '../../hooks/bills/useBillEnquiry';
import { useBillPayment } from '../../hooks/bills/useBillPayment';
import type { ScreenProps } from '../../navigation/types';
import BillDetailList from './BillDetailList';
import ServiceReview from './ServiceReview';

export default function BillReviewScreen({
  navigation,
  route,
}: ScreenProps<'BillReview'>): ReactElement {
  const { t } = useTranslation('bills');
  const { bill, amount } = route.params;
  const payment = useBillPayment(bill, amount);
  const customerName = useBillEnquiry(bill).data?.customerName;

  return (
    <ServiceReview
      payment={payment}
      name={bill.nickname ?? bill.biller.name}
      accessory={
        <TextLink
          label={t('review.changeAmount')}
          onPress={() => navigation.popTo('BillAmount', route.params)}
        />
      }
      details={<BillDetailList bill={bill} customerName={customerName} />}
    />
  );
}
