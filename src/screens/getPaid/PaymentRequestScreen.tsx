import {
  paymentRequestRoutes,
  type PaymentRequest,
} from '@orilla/contract/paymentRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';
import PaymentRequestDetails from './PaymentRequestDetails';
import ShareRequestButtons from './ShareRequestButtons';

export default function PaymentRequestScreen({
  navigation,
  route,
}: ScreenProps<'PaymentRequest'>): ReactElement {
  const { t } = useTranslation('getPaid');
  const query = useApiQuery(paymentRequestRoutes.getPaymentRequest, {
    params: { id: route.params.requestId },
  });

  function renderFooter(request: PaymentRequest): ReactElement | null {
    const { transactionId, url } = request;
    if (transactionId) {
      return (
        <Button
          label={t('request.viewReceipt')}
          onPress={() => navigation.navigate('Receipt', { transactionId })}
        />
      );
    }
    return url ? <ShareRequestButtons request={request} url={url} /> : null;
  }

  return (
    <Screen
      title={t('request.title')}
      onRefresh={query.refetch}
      footer={query.data && renderFooter(query.data)}
    >
      <StaleDataNotice query={query} />
      <QueryView query={query}>
        {request => <PaymentRequestDetails request={request} />}
      </QueryView>
    </Screen>
  );
}
