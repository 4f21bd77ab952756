import type { TransactionFilter } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState';

interface NoTransactionsProps {
  filter: TransactionFilter;
  onClearFilter(): void;
}

export default function NoTransactions({
  filter,
  onClearFilter,
}: NoTransactionsProps): ReactElement {
  const { t } = useTranslation('activity');

  if (Object.values(filter).some(Boolean)) {
    return (
      <EmptyState
        icon="filter-variant"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{ label: t('filter.clear'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="history"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}
