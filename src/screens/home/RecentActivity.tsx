import type { Transaction } from '@orilla/contract/transactions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QueryView from '../../components/QueryView';
import SectionHeader from '../../components/SectionHeader';
import TransactionRow from '../../components/transactions/TransactionRow';
import type { QueryState } from '../../types/QueryState';

const ROW_COUNT = 5;

interface RecentActivityProps {
  query: QueryState<Transaction[]>;
}

export default function RecentActivity({
  query,
}: RecentActivityProps): ReactElement {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();

  return (
    <>
      <SectionHeader
        title={t('recent')}
        action={{
          label: t('seeAll'),
          onPress: () => navigate('Tabs', { screen: 'Activity' }),
        }}
      />
      <QueryView variant="section" query={query}>
        {transactions => (
          <View>
            {transactions.slice(0, ROW_COUNT).map(transaction => (
              <TransactionRow key={transaction.id} transaction={transaction} />
            ))}
          </View>
        )}
      </QueryView>
    </>
  );
}
