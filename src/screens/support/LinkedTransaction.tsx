import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import TransactionRow from '../../components/transactions/TransactionRow';
import { useReceipt } from '../../hooks/activity/useReceipt';

interface LinkedTransactionProps {
  transactionId: string;
}

export default function LinkedTransaction({
  transactionId,
}: LinkedTransactionProps): ReactElement | null {
  const { data: transaction } = useReceipt(transactionId);
  if (!transaction) {
    return null;
  }
  return (
    <Card variant="outlined" style={styles.card}>
      <TransactionRow transaction={transaction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
});
