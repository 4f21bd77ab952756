import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import RoundIcon from '../../components/RoundIcon';
import { useFirstPlan } from '../../hooks/plans/usePlans';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useProfile } from '../../hooks/useProfile';

export default function HomePlanRow(): ReactElement {
  const { t } = useTranslation('plans');
  const { navigate } = useNavigation();
  const { formatDay } = useDateFormat();
  const homeCountry = useProfile().data?.homeCountry;
  const plan = useFirstPlan().data;
  const currency = plan?.currency ?? (homeCountry === 'PE' ? 'PEN' : 'ARS');
  const stopReason = plan?.lastRun?.stopReason;
  const isStopped = !!stopReason && stopReason !== 'plan_nothing_due';

  function getSubtitle(): string {
    if (!plan) {
      return t('homeRow.introduction');
    }
    if (isStopped) {
      return t('homeRow.stopped');
    }
    const payments = t('paymentCount', { count: plan.items.length });
    if (plan.nextRunAt) {
      return `${payments} · ${formatDay(plan.nextRunAt)}`;
    }
    return plan.isPaused ? `${payments} · ${t('terms.paused')}` : payments;
  }

  return (
    <ListGroup>
      <ListRow
        left={
          <RoundIcon
            icon="home-heart"
            tone={isStopped ? 'warning' : 'neutral'}
          />
        }
        title={t('title')}
        subtitle={getSubtitle()}
        onPress={() => navigate('Plan', { currency })}
      />
    </ListGroup>
  );
}
