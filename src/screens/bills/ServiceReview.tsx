import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Amount from '../../components/Amount';
import Text from '../../components/Text';
import {
  useServicePayment,
  type ServicePayment,
} from '../../hooks/bills/useServicePayment';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { spacing } from '../../theme';
import ReviewLayout from '../moneyRequest/ReviewLayout';
import FundingDetails from './FundingDetails';

interface ServiceReviewProps {
  payment: ServicePayment;
  /** Shown under the amount. */
  name: string;
  /** Shown under the name. */
  accessory?: ReactNode;
  /** What is paid for. */
  details: ReactNode;
  /** Shown above the details. */
  children?: ReactNode;
}

/** The review screen of a bill payment or a top-up. */
export default function ServiceReview({
  payment,
  name,
  accessory,
  details,
  children,
}: ServiceReviewProps): ReactElement {
  const { t } = useTranslation('bills');
  const { formatAmount } = useAmountFormat();
  const review = useServicePayment(payment);
  const { quote } = review.conversion.liveQuote;
  // The button names the cost of the exchange, which a small screen may have scrolled out of view.
  const confirmLabel = quote
    ? t('review.exchangeAndPay', {
        amount: formatAmount(quote.fromAmount, quote.from),
      })
    : t('review.pay');

  return (
    <ReviewLayout
      review={review}
      confirmLabel={confirmLabel}
      onConfirm={review.confirmPayment}
    >
      <View style={styles.headline}>
        <Amount
          variant="display"
          align="center"
          amount={payment.amount}
          currency={payment.currency}
        />
        <Text color="muted" align="center">
          {name}
        </Text>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {children}
      {details}
      <FundingDetails review={review} />
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, paddingTop: spacing.sm },
  accessory: { alignItems: 'center' },
});
