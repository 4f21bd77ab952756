import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { QueryState } from '../types/QueryState';
import EmptyState from './EmptyState';
import ListSkeleton from './ListSkeleton';
import Notice from './Notice';

export interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** `section` leaves room for the rest of the screen. */
  variant?: 'screen' | 'section';
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export default function QueryFallback({
  query,
  variant = 'screen',
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const Message = variant === 'screen' ? EmptyState : Notice;
  const retryAction = { label: t('retry'), onPress: query.refetch };

  if (!isOnline) {
    return (
      <Message
        icon="cloud-off-outline"
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
        action={retryAction}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <Message
        icon="alert-circle-outline"
        tone="error"
        title={t('loadFailed')}
        message={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  return skeleton;
}
