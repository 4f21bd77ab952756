import type { Transaction } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayStatus } from '../../utils/transactions';
import Badge from '../Badge';
import { STATUS_ICONS } from './transactionIcons';

interface TransactionStatusBadgeProps {
  transaction: Transaction;
}

export default function TransactionStatusBadge({
  transaction,
}: TransactionStatusBadgeProps): ReactElement {
  const { t } = useTranslation('activity');

  return (
    <Badge
      label={t(`status.${getDisplayStatus(transaction)}`)}
      tone={STATUS_ICONS[transaction.status].tone}
    />
  );
}
