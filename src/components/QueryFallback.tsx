import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import type { QueryState } from '../types/QueryState';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export default function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('offline.title')}
        message={t('offline.message')}
        action={{ label: t('retry'), onPress: query.refetch }}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
