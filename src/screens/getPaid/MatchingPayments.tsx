import { paymentRequestRoutes } from '@orilla/contract/paymentRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import TransactionRow from '../../components/transactions/TransactionRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { showErrorToast } from '../../utils/showErrorToast';

interface MatchingPaymentsProps {
  requestId: string;
}

/** The payments of the request's amount, any of which the holder may accept as its payment. */
export default function MatchingPayments({
  requestId,
}: MatchingPaymentsProps): ReactElement | null {
  const { t } = useTranslation('getPaid');
  const params = { id: requestId };
  const payments = useApiQuery(paymentRequestRoutes.listMatchingPayments, {
    params,
    query: {},
  }).data?.items;
  const mutation = useApiMutation(paymentRequestRoutes.markRequestPaid, {
    invalidates: [paymentRequestRoutes.listPaymentRequests.path],
    onError: error => showErrorToast(error),
  });

  if (!payments?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('matches.title')} />
      {payments.map(payment => (
        <Card key={payment.id} variant="outlined" style={styles.card}>
          <TransactionRow transaction={payment} />
          <Button
            variant="secondary"
            label={t('matches.confirm')}
            disabled={mutation.isPending}
            onPress={() =>
              mutation.mutate({ params, body: { transactionId: payment.id } })
            }
          />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, overflow: 'hidden' },
});
