import type { PaymentRequest } from '@orilla/contract/paymentRequests';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Balance from '../../components/Balance';
import CurrencyIcon from '../../components/CurrencyIcon';
import MoneyRow from '../../components/MoneyRow';
import Text from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import RequestStatusBadge from './RequestStatusBadge';

interface PaymentRequestRowProps {
  request: PaymentRequest;
}

export default function PaymentRequestRow({
  request: { id, status, amount, currency, note, createdAt },
}: PaymentRequestRowProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();

  return (
    <MoneyRow
      icon={<CurrencyIcon currency={currency} />}
      title={note ?? t('request.title')}
      detail={<RequestStatusBadge status={status} />}
      amount={
        <Balance amount={amount} currency={currency} variant="bodyStrong" />
      }
      amountDetail={
        <Text variant="caption" color="muted">
          {formatDay(createdAt)}
        </Text>
      }
      onPress={() => navigation.navigate('PaymentRequest', { requestId: id })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
});
