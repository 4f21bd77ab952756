import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import type { PagedQueryState } from '../types/QueryState';
import ListSkeleton from './ListSkeleton';
import Notice from './Notice';

interface PagedListFooterProps {
  query: PagedQueryState<unknown>;
}

export default function PagedListFooter({
  query,
}: PagedListFooterProps): ReactElement {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  if (!isOnline || (query.isFetchNextPageError && !query.isFetching)) {
    return (
      <Notice
        tone="neutral"
        message={t('nextPageFailed')}
        action={{ label: t('retry'), onPress: query.fetchNextPage }}
      />
    );
  }
  return <ListSkeleton rowCount={2} />;
}
