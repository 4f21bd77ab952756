import type { Transaction } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import StatusBadge from '../components/StatusBadge';

interface TransactionStatusBadgeProps {
  transaction: Transaction;
}

export default function TransactionStatusBadge({
  transaction,
}: TransactionStatusBadgeProps): ReactElement {
  return (
    <StatusBadge
      status={transaction.status}
      label={transaction.queued ? 'Queued' : undefined}
    />
  );
}
