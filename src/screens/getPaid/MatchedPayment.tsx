import { transactionRoutes } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import TransactionRow from '../../components/transactions/TransactionRow';
import { useApiQuery } from '../../hooks/useApiQuery';

interface MatchedPaymentProps {
  transactionId: string;
}

/** Shows who paid, because a payment matches a request by its amount alone. */
export default function MatchedPayment({
  transactionId,
}: MatchedPaymentProps): ReactElement | null {
  const { data } = useApiQuery(transactionRoutes.getReceipt, {
    params: { id: transactionId },
  });

  return data ? <TransactionRow transaction={data} /> : null;
}
