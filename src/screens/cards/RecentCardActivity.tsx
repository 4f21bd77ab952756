import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import SectionHeader from '../../components/SectionHeader';
import { useCardTransactions } from '../../hooks/cards/useCardTransactions';
import CardTransactionRow from './CardTransactionRow';

const ROW_COUNT = 4;

interface RecentCardActivityProps {
  cardId: string;
}

export default function RecentCardActivity({
  cardId,
}: RecentCardActivityProps): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const query = useCardTransactions(cardId);
  const seeAll = {
    label: t('activity.seeAll'),
    onPress: () => navigate('CardActivity', { cardId }),
  };

  return (
    <>
      <SectionHeader
        title={t('activity.title')}
        action={query.data?.length ? seeAll : undefined}
      />
      <QueryView variant="section" query={query}>
        {transactions => (
          <ListGroup>
            {transactions.length === 0 && (
              <ListRow
                icon="contactless-payment"
                title={t('activity.emptyTitle')}
                subtitle={t('activity.emptyMessage')}
              />
            )}
            {transactions.slice(0, ROW_COUNT).map(transaction => (
              <CardTransactionRow
                key={transaction.id}
                transaction={transaction}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
