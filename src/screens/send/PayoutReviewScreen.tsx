import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { usePayoutReview } from '../../hooks/send/usePayoutReview';
import type { ScreenProps } from '../../navigation/types';
import PayeeCheckNotice from '../beneficiaries/PayeeCheckNotice';
import ReviewLayout from '../moneyRequest/ReviewLayout';
import PayoutAccountDetails from './PayoutAccountDetails';
import PayoutAmountDetails from './PayoutAmountDetails';
import PayoutHeadline from './PayoutHeadline';

export default function PayoutReviewScreen({
  route,
}: ScreenProps<'PayoutReview'>): ReactElement {
  const { t } = useTranslation('send');
  const { kind, beneficiary, terms } = route.params;
  const review = usePayoutReview(route.params);
  const { conversion, check } = review;

  return (
    <ReviewLayout
      review={review}
      confirmLabel={t(`review.confirm.${kind}`)}
      onConfirm={review.confirmPayout}
    >
      <PayoutHeadline beneficiary={beneficiary} amount={conversion.toAmount} />
      <PayeeCheckNotice beneficiary={beneficiary} />
      {beneficiary.network && (
        <Notice
          tone="warning"
          message={t('review.networkNote', {
            currency: terms.to,
            network: beneficiary.network,
          })}
        />
      )}
      <PayoutAmountDetails
        kind={kind}
        conversion={conversion}
        method={check.method}
      />
      <PayoutAccountDetails beneficiary={beneficiary} />
      {terms.from !== terms.to && (
        <Text variant="caption" color="muted">
          {t('review.conversionNote', { currency: terms.to })}
        </Text>
      )}
    </ReviewLayout>
  );
}
