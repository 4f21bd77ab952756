import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { usePlan } from '../../hooks/plans/usePlans';
import type { ScreenProps } from '../../navigation/types';
import PlanEditor from './PlanEditor';

export default function PlanEditScreen({
  route: { params },
}: ScreenProps<'PlanEdit'>): ReactElement {
  const { t } = useTranslation('plans');
  const query = usePlan(params.currency);

  if (query.data === undefined) {
    return (
      <Screen title={t('title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <PlanEditor plan={query.data} params={params} />;
}
