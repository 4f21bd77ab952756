import type { Transaction } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../Badge';
import { STATUS_ICONS } from './transactionIcons';

interface TransactionStatusBadgeProps {
  transaction: Transaction;
}

export default function TransactionStatusBadge({
  transaction: { status, queued },
}: TransactionStatusBadgeProps): ReactElement {
  const { t } = useTranslation('activity');

  return (
    <Badge
      label={t(`status.${queued ? 'queued' : status}`)}
      tone={STATUS_ICONS[status].tone}
    />
  );
}
