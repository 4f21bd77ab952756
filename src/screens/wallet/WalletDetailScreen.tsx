import type { TransactionFilter } from '@orilla/contract/transactions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StaleDataNotice from '../../components/StaleDataNotice';
import NoTransactions from '../../components/transactions/NoTransactions';
import TransactionFilterBar from '../../components/transactions/TransactionFilterBar';
import TransactionFilterButton from '../../components/transactions/TransactionFilterButton';
import TransactionList from '../../components/transactions/TransactionList';
import MoneyActions from '../../components/wallets/MoneyActions';
import { useTransactions } from '../../hooks/activity/useTransactions';
import { useWallet } from '../../hooks/wallets/useWallet';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import DepositDetailsSection from './DepositDetailsSection';
import WalletBalance from './WalletBalance';
import WalletNotices from './WalletNotices';

export default function WalletDetailScreen({
  navigation,
  route,
}: ScreenProps<'WalletDetail'>): ReactElement {
  const { currency } = route.params;
  const { t } = useTranslation(['wallets', 'activity', 'statements']);
  const [filter, setFilter] = useState<TransactionFilter>({});
  const walletQuery = useWallet(currency);
  const transactionsQuery = useTransactions({ ...filter, currency });

  return (
    <Screen
      title={t(`titles.${currency}`)}
      headerRight={
        <IconButton
          icon="file-document-outline"
          label={t('statements:title')}
          onPress={() => navigation.navigate('Statement', { currency })}
        />
      }
      scrollable={false}
      contentStyle={styles.content}
    >
      <QueryView query={walletQuery}>
        {wallet => (
          <TransactionList
            query={transactionsQuery}
            initialRowCount={6}
            onRefresh={() =>
              Promise.all([walletQuery.refetch(), transactionsQuery.refetch()])
            }
            empty={
              <NoTransactions
                filter={filter}
                onClearFilter={() => setFilter({})}
              />
            }
            header={
              <View style={styles.header}>
                <StaleDataNotice query={walletQuery} />
                <WalletBalance wallet={wallet} />
                <WalletNotices wallet={wallet} />
                <MoneyActions
                  currency={currency}
                  disabled={wallet.status !== 'active'}
                />
                <DepositDetailsSection currency={currency} />
                <SectionHeader
                  title={t('activity:title')}
                  right={
                    <TransactionFilterButton
                      filter={filter}
                      onChange={setFilter}
                      showCurrencies={false}
                    />
                  }
                />
                <TransactionFilterBar filter={filter} onChange={setFilter} />
              </View>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  header: { gap: spacing.md, paddingTop: spacing.md },
});
