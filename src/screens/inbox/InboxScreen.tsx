import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useInbox } from '../../hooks/notices/useInbox';
import InboxRow from './InboxRow';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const query = useInbox();

  return (
    <Screen title={t('title')} scrollable={false} contentStyle={styles.content}>
      <PagedList
        query={query}
        renderItem={({ item }) => <InboxRow notice={item} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
