import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QuoteCountdownPill from '../../components/quote/QuoteCountdownPill';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { usePayoutReview } from '../../hooks/send/usePayoutReview';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import PayeeCheckNotice from '../beneficiaries/PayeeCheckNotice';
import PayoutAccountDetails from './PayoutAccountDetails';
import PayoutAmountDetails from './PayoutAmountDetails';
import PayoutHeadline from './PayoutHeadline';

export default function PayoutReviewScreen({
  route,
}: ScreenProps<'PayoutReview'>): ReactElement {
  const { t } = useTranslation(['send', 'common']);
  const { kind, beneficiary, terms } = route.params;
  const review = usePayoutReview(route.params);
  const { conversion, check } = review;
  const { liveQuote } = conversion;

  function renderMostUrgentNotice(): ReactElement | null {
    const blocker = check.restriction ?? check.amountError;
    if (blocker !== undefined) {
      return <Notice tone="warning" message={blocker} />;
    }
    if (liveQuote.error) {
      return (
        <Notice
          tone="error"
          message={getErrorMessage(liveQuote.error)}
          action={{ label: t('common:retry'), onPress: liveQuote.refresh }}
        />
      );
    }
    if (review.error) {
      return <Notice tone="error" message={getErrorMessage(review.error)} />;
    }
    return review.isRequoted ? (
      <Notice
        tone="warning"
        icon="timer-outline"
        message={t('review.requoted')}
      />
    ) : null;
  }

  return (
    <Screen
      title={t('review.title')}
      headerRight={
        liveQuote.quote && (
          <QuoteCountdownPill deadline={liveQuote.quote.deadline} />
        )
      }
      footer={
        <>
          {renderMostUrgentNotice()}
          <Button
            label={t(`review.confirm.${kind}`)}
            disabled={!review.canConfirm}
            loading={review.isSubmitting}
            onPress={review.confirmPayout}
          />
        </>
      }
    >
      <PayoutHeadline beneficiary={beneficiary} amount={conversion.toAmount} />
      <PayeeCheckNotice beneficiary={beneficiary} />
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
      {beneficiary.network && (
        <Notice
          tone="warning"
          message={t('review.networkNote', {
            currency: terms.to,
            network: beneficiary.network,
          })}
        />
      )}
    </Screen>
  );
}
