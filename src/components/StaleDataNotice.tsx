import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../hooks/useDateFormat';
import { useIsOnline } from '../hooks/useIsOnline';
import type { QueryState } from '../types/QueryState';
import Notice from './Notice';

interface StaleDataNoticeProps {
  query: QueryState<unknown> & { dataUpdatedAt: number };
}

/** Gives the "as of" time of cached data that cannot be refreshed. */
export default function StaleDataNotice({
  query,
}: StaleDataNoticeProps): ReactElement | null {
  const { t } = useTranslation('common');
  const { formatAbsoluteDateTime } = useDateFormat();
  const isOnline = useIsOnline();

  if (query.data === undefined || (isOnline && !query.error)) {
    return null;
  }
  const time = formatAbsoluteDateTime(
    new Date(query.dataUpdatedAt).toISOString(),
  );

  return isOnline ? (
    <Notice
      tone="warning"
      title={t('staleData.refreshFailed')}
      message={t('staleData.asOf', { time })}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  ) : (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('offline.title')}
      message={`${t('staleData.asOf', { time })} ${t('staleData.actionsDisabled')}`}
    />
  );
}
