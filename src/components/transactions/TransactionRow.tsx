import type { Transaction } from '@orilla/contract/transactions';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import { isVoided } from '../../utils/transactions';
import MoneyRow from '../MoneyRow';
import RoundIcon from '../RoundIcon';
import Text from '../Text';
import { getTransactionTitle } from './getTransactionTitle';
import TransactionAmount from './TransactionAmount';
import { STATUS_ICONS, TYPE_ICONS } from './transactionIcons';
import TransactionStatusBadge from './TransactionStatusBadge';

interface TransactionRowProps {
  transaction: Transaction;
  /** Pass false under a day heading. */
  showDay?: boolean;
}

function TransactionRow({
  transaction,
  showDay = true,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation('activity');
  const { navigate } = useNavigation();
  const { formatDateTime, formatTime } = useDateFormat();
  const { id, type, status, createdAt } = transaction;
  const icon = isVoided(transaction) ? STATUS_ICONS[status] : TYPE_ICONS[type];

  return (
    <MoneyRow
      icon={<RoundIcon {...icon} />}
      title={getTransactionTitle(transaction, t)}
      amount={<TransactionAmount transaction={transaction} />}
      detail={
        <Text variant="caption" color="muted">
          {showDay
            ? formatDateTime(createdAt)
            : `${t(`types.${type}`)} · ${formatTime(createdAt)}`}
        </Text>
      }
      amountDetail={
        status !== 'completed' && (
          <TransactionStatusBadge transaction={transaction} />
        )
      }
      onPress={() => navigate('Receipt', { transactionId: id })}
      style={styles.row}
    />
  );
}

export default memo(TransactionRow);

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
});
