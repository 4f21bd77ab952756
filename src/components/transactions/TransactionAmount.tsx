import type { Transaction } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isOutgoing, isVoided } from '../../utils/transactions';
import Balance from '../Balance';
import type { TextProps } from '../Text';

function getAmountColor(transaction: Transaction): TextProps['color'] {
  if (isVoided(transaction)) {
    return 'muted';
  }
  const isCredited =
    transaction.status === 'completed' && !isOutgoing(transaction);
  return isCredited ? 'success' : 'text';
}

interface TransactionAmountProps {
  transaction: Transaction;
}

export default function TransactionAmount({
  transaction,
}: TransactionAmountProps): ReactElement {
  return (
    <Balance
      amount={transaction.amount}
      currency={transaction.currency}
      showSign
      variant="bodyStrong"
      color={getAmountColor(transaction)}
      style={isVoided(transaction) && styles.voided}
    />
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
