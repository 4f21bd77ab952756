import type { Plan } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import { useScheduleFormat } from '../../hooks/plans/useScheduleFormat';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useDateFormat } from '../../hooks/useDateFormat';

interface PlanTermListProps {
  plan: Plan;
}

export default function PlanTermList({
  plan,
}: PlanTermListProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { navigate } = useNavigation();
  const { formatAmount } = useAmountFormat();
  const { formatDateTime } = useDateFormat();
  const formatSchedule = useScheduleFormat();
  const { fundingCurrency, costCap, schedule, nextRunAt, lastRun } = plan;
  const transactionId = lastRun?.transactionIds[0];

  return (
    <DetailList>
      {schedule && (
        <DetailRow
          label={t('terms.nextRun')}
          value={nextRunAt ? formatDateTime(nextRunAt) : t('terms.paused')}
        />
      )}
      <DetailRow
        label={t('terms.schedule')}
        value={schedule ? formatSchedule(schedule) : t('schedule.none')}
      />
      <DetailRow
        label={t('terms.funding')}
        value={t(`common:currencies.${fundingCurrency}`)}
      />
      {costCap !== null && (
        <DetailRow
          label={t('terms.cap')}
          value={formatAmount(costCap, fundingCurrency)}
        />
      )}
      {lastRun && transactionId !== undefined && (
        <DetailRow
          label={t('terms.lastRun')}
          value={formatDateTime(lastRun.createdAt)}
          onPress={() => navigate('PlanRun', { transactionId })}
        />
      )}
    </DetailList>
  );
}
