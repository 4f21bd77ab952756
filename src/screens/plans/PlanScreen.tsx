import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { usePlan } from '../../hooks/plans/usePlans';
import type { ScreenProps } from '../../navigation/types';
import PlanCountrySwitch from './PlanCountrySwitch';
import PlanOverview from './PlanOverview';

export default function PlanScreen({
  navigation,
  route,
}: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation('plans');
  const { currency } = route.params;
  const query = usePlan(currency);

  if (query.data) {
    return <PlanOverview key={currency} plan={query.data} planQuery={query} />;
  }
  return (
    <Screen title={t('title')}>
      <PlanCountrySwitch currency={currency} />
      {query.data === null ? (
        <EmptyState
          icon="home-heart"
          title={t('empty.title')}
          message={t(`empty.message.${currency}`)}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('PlanEdit', { currency }),
          }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
