import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import RefusalNotice from '../../components/identity/RefusalNotice';
import Notice from '../../components/Notice';
import QuoteCountdownPill from '../../components/quote/QuoteCountdownPill';
import Screen from '../../components/Screen';
import type { PaymentReview } from '../../hooks/moneyRequest/usePaymentReview';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface ReviewLayoutProps {
  review: PaymentReview;
  confirmLabel: string;
  onConfirm(): void;
  children: ReactNode;
}

/** The last screen before a payment, with its quote's countdown and any obstacle to it. */
export default function ReviewLayout({
  review,
  confirmLabel,
  onConfirm,
  children,
}: ReviewLayoutProps): ReactElement {
  const { t } = useTranslation(['send', 'common']);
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
      return <RefusalNotice error={review.error} />;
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
            label={confirmLabel}
            disabled={!review.canConfirm}
            loading={review.isSubmitting}
            onPress={onConfirm}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
