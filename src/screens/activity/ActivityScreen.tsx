import type { TransactionFilter } from '@orilla/contract/transactions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SearchBar from '../../components/SearchBar';
import StaleDataNotice from '../../components/StaleDataNotice';
import NoTransactions from '../../components/transactions/NoTransactions';
import TransactionFilterBar from '../../components/transactions/TransactionFilterBar';
import TransactionFilterButton from '../../components/transactions/TransactionFilterButton';
import TransactionList from '../../components/transactions/TransactionList';
import { useTransactions } from '../../hooks/activity/useTransactions';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation(['activity', 'statements']);
  const navigation = useNavigation();
  const [filter, setFilter] = useState<TransactionFilter>({});
  const query = useTransactions(filter);

  return (
    <Screen
      variant="large"
      title={t('title')}
      headerRight={
        <>
          <IconButton
            icon="chart-bar"
            label={t('monthly.title')}
            onPress={() => navigation.navigate('MonthlyTotals')}
          />
          <IconButton
            icon="file-document-outline"
            label={t('statements:title')}
            onPress={() => navigation.navigate('Statement')}
          />
          <TransactionFilterButton filter={filter} onChange={setFilter} />
        </>
      }
      scrollable={false}
      contentStyle={styles.content}
    >
      <StaleDataNotice query={query} />
      <View style={styles.list}>
        <SearchBar
          placeholder={t('search')}
          value={filter.q ?? ''}
          onChangeText={q => setFilter({ ...filter, q })}
        />
        <TransactionFilterBar filter={filter} onChange={setFilter} />
        {/* The key resets the scroll position when a filter changes or a search starts. */}
        <TransactionList
          key={JSON.stringify({ ...filter, q: !!filter.q })}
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
