import { getNetworkLabel } from '@orilla/contract/depositFields';
import type { PaymentRequest } from '@orilla/contract/paymentRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Amount from '../../components/Amount';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import QrCard from '../../components/QrCard';
import StatusMedallion from '../../components/StatusMedallion';
import Text from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import MatchedPayment from './MatchedPayment';
import ReopenRequestButton from './ReopenRequestButton';
import RequestStatusBadge from './RequestStatusBadge';
import RevokeRequestButton from './RevokeRequestButton';

interface PaymentRequestDetailsProps {
  request: PaymentRequest;
}

export default function PaymentRequestDetails({
  request,
}: PaymentRequestDetailsProps): ReactElement {
  const { t } = useTranslation(['getPaid', 'deposit']);
  const { formatAbsoluteDateTime } = useDateFormat();
  const { status, amount, currency, network, note, url, transactionId } =
    request;

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        {status === 'paid' && <StatusMedallion icon="check" tone="success" />}
        <Amount
          amount={amount}
          currency={currency}
          variant="display"
          align="center"
        />
        {note !== null && (
          <Text color="muted" align="center">
            {note}
          </Text>
        )}
        <View style={styles.status}>
          <RequestStatusBadge status={status} />
        </View>
      </View>
      {transactionId !== null && (
        <MatchedPayment transactionId={transactionId} />
      )}
      {status === 'open' && url !== null && (
        <QrCard value={url} label={t('request.qrCode')}>
          <Text variant="caption" color="muted" align="center">
            {t('request.matching')}
          </Text>
        </QrCard>
      )}
      <DetailList>
        {network && (
          <DetailRow
            label={t('deposit:fields.network')}
            value={getNetworkLabel(network)}
          />
        )}
        <DetailRow
          label={t('request.createdAt')}
          value={formatAbsoluteDateTime(request.createdAt)}
        />
        {url !== null && (
          <DetailRow
            label={t('request.expiresAt')}
            value={formatAbsoluteDateTime(request.expiresAt)}
          />
        )}
      </DetailList>
      <View>
        <ReopenRequestButton request={request} />
        <RevokeRequestButton request={request} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  summary: { gap: spacing.sm },
  status: { alignSelf: 'center' },
});
