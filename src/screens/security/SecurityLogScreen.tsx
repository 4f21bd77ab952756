import { securityRoutes } from '@orilla/contract/security';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import SecurityEventRow from './SecurityEventRow';

export default function SecurityLogScreen(): ReactElement {
  const { t } = useTranslation('security');
  const query = useApiInfiniteQuery(securityRoutes.listEvents, { query: {} });

  return (
    <Screen title={t('log.title')} scrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <SecurityEventRow event={item} />}
        empty={
          <EmptyState
            icon="history"
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
