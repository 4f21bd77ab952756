import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useCardTransactions } from '../../hooks/cards/useCardTransactions';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import CardTransactionRow from './CardTransactionRow';

export default function CardActivityScreen({
  route,
}: ScreenProps<'CardActivity'>): ReactElement {
  const { t } = useTranslation('cards');
  const query = useCardTransactions(route.params.cardId);

  return (
    <Screen title={t('activity.title')} scrollable={false}>
      <StaleDataNotice query={query} />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <CardTransactionRow transaction={item} style={styles.row} />
        )}
        empty={
          <EmptyState
            icon="contactless-payment"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
});
