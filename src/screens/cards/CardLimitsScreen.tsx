import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useCards } from '../../hooks/cards/useCards';
import type { ScreenProps } from '../../navigation/types';
import CardSwitches from './CardSwitches';
import MonthlyLimitRow from './MonthlyLimitRow';
import MonthlySpending from './MonthlySpending';

export default function CardLimitsScreen({
  route,
}: ScreenProps<'CardLimits'>): ReactElement {
  const { t } = useTranslation('cards');
  const query = useCards();
  const card = query.data?.find(({ id }) => id === route.params.cardId);

  return (
    <Screen title={t('limits.title')} onRefresh={query.refetch}>
      <StaleDataNotice query={query} />
      <QueryView query={query}>
        {() =>
          card ? (
            <>
              <MonthlySpending card={card} />
              <MonthlyLimitRow card={card} />
              <CardSwitches card={card} />
            </>
          ) : (
            <EmptyState
              icon="credit-card-off-outline"
              title={t('cancel.done')}
              message={t('limits.cancelled')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
