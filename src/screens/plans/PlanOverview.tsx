import type { Plan } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import StaleDataNotice from '../../components/StaleDataNotice';
import { usePlanPreview } from '../../hooks/plans/usePlanPreview';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import PlanCountrySwitch from './PlanCountrySwitch';
import PlanHeadline from './PlanHeadline';
import PlanLineList from './PlanLineList';
import PlanStatusNotice from './PlanStatusNotice';
import PlanTermList from './PlanTermList';
import ScheduleActions from './ScheduleActions';

interface PlanOverviewProps {
  plan: Plan;
  planQuery: UseQueryResult;
}

export default function PlanOverview({
  plan,
  planQuery,
}: PlanOverviewProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const { data: preview, error, isLoading, refetch } = usePlanPreview(plan);
  const { currency } = plan;
  const isPayable = preview?.lines.some(line => line.omissionReason === null);

  return (
    <Screen
      title={t('title')}
      headerRight={
        <IconButton
          icon="pencil-outline"
          label={t('edit.title')}
          disabled={!isOnline}
          onPress={() => navigate('PlanEdit', { currency })}
        />
      }
      onRefresh={() => Promise.all([planQuery.refetch(), refetch()])}
      footer={
        <Button
          label={t('payNow')}
          loading={isLoading}
          disabled={!isOnline || !isPayable}
          onPress={() => preview && navigate('PlanReview', { plan, preview })}
        />
      }
    >
      <PlanCountrySwitch currency={currency} />
      <StaleDataNotice query={planQuery} />
      <PlanStatusNotice plan={plan} />
      {isOnline && error && (
        <Notice
          tone="warning"
          title={t('previewFailed')}
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
      <PlanHeadline currency={currency} preview={preview} />
      <PlanLineList
        currency={currency}
        lines={preview?.lines ?? plan.items.map(item => ({ item }))}
      />
      <PlanTermList plan={plan} />
      {plan.schedule && <ScheduleActions plan={plan} />}
    </Screen>
  );
}
