import type { Transaction } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../Badge';
import { STATUS_ICONS } from './transactionIcons';

interface TransactionStatusBadgeProps {
  transaction: Transaction;
}

export default function TransactionStatusBadge({
  transaction: { status, queued, failureReason },
}: TransactionStatusBadgeProps): ReactElement {
  const { t } = useTranslation('activity');
  const statusKey = failureReason === 'card_declined' ? 'declined' : status;

  return (
    <Badge
      label={t(`status.${queued ? 'queued' : statusKey}`)}
      tone={STATUS_ICONS[status].tone}
    />
  );
}
