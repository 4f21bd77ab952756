import type { TransactionFilter } from '@orilla/contract/transactions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import StaleDataNotice from '../../components/StaleDataNotice';
import NoTransactions from '../../components/transactions/NoTransactions';
import TransactionFilterBar from '../../components/transactions/TransactionFilterBar';
import TransactionFilterButton from '../../components/transactions/TransactionFilterButton';
import TransactionList from '../../components/transactions/TransactionList';
import { useTransactions } from '../../hooks/activity/useTransactions';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation('activity');
  const [filter, setFilter] = useState<TransactionFilter>({});
  const query = useTransactions(filter);

  return (
    <Screen
      variant="large"
      title={t('title')}
      headerRight={
        <TransactionFilterButton filter={filter} onChange={setFilter} />
      }
      scrollable={false}
      contentStyle={styles.content}
    >
      <StaleDataNotice query={query} />
      <View style={styles.list}>
        <TransactionFilterBar filter={filter} onChange={setFilter} />
        {/* The key resets the scroll position when the filter changes. */}
        <TransactionList
          key={JSON.stringify(filter)}
          query={query}
          empty={
            <NoTransactions
              filter={filter}
              onClearFilter={() => setFilter({})}
            />
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  list: { flex: 1 },
});
