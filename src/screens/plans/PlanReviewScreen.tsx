import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { usePlanReview } from '../../hooks/plans/usePlanReview';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { ScreenProps } from '../../navigation/types';
import ReviewLayout from '../moneyRequest/ReviewLayout';
import PayoutAmountDetails from '../send/PayoutAmountDetails';
import PlanHeadline from './PlanHeadline';
import PlanLineList from './PlanLineList';

export default function PlanReviewScreen({
  route,
}: ScreenProps<'PlanReview'>): ReactElement {
  const { t } = useTranslation('plans');
  const { formatAmount } = useAmountFormat();
  const { formatDateTime } = useDateFormat();
  const { plan, preview } = route.params;
  const { currency, fundingCurrency, nextRunAt, isDelayed, lastRun } = plan;
  const review = usePlanReview(route.params);
  const cost = review.conversion.fromAmount;
  const wasPaidToday =
    lastRun?.stopReason === null && isToday(lastRun.createdAt);

  return (
    <ReviewLayout
      review={review}
      confirmLabel={t('review.confirm', {
        cost: cost === null ? '…' : formatAmount(cost, fundingCurrency),
      })}
      onConfirm={review.confirmRun}
    >
      <PlanHeadline currency={currency} preview={preview} />
      {wasPaidToday && (
        <Notice tone="warning" message={t('review.paidToday')} />
      )}
      <PlanLineList currency={currency} lines={preview.lines} />
      <PayoutAmountDetails
        kind="send"
        conversion={review.conversion}
        method={undefined}
      />
      {nextRunAt !== null && !isDelayed && (
        <Notice
          icon="calendar-outline"
          message={t('review.scheduleNote', {
            time: formatDateTime(nextRunAt),
          })}
        />
      )}
      {fundingCurrency !== currency && (
        <Text variant="caption" color="muted">
          {t('review.conversionNote', { currency })}
        </Text>
      )}
    </ReviewLayout>
  );
}
