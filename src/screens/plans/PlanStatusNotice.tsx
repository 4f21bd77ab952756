import type { Plan, PlanStopReason } from '@orilla/contract/plans';
import { PLAN_STOP_TEXTS } from '@orilla/contract/planStopTexts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import type { Action } from '../../types/Action';

interface PlanStatusNoticeProps {
  plan: Plan;
}

/** Says why the due run is late, or why the last one paid nothing. */
export default function PlanStatusNotice({
  plan,
}: PlanStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation(['plans', 'identity']);
  const { navigate } = useNavigation();
  const { formatDateTime } = useDateFormat();
  const language = useLanguage();
  const { currency, fundingCurrency, isDelayed, lastRun } = plan;
  const remedies: Partial<Record<PlanStopReason, Action>> = {
    plan_cap_exceeded: {
      label: t('status.raiseCap'),
      onPress: () => navigate('PlanEdit', { currency }),
    },
    insufficient_balance: {
      label: t('status.deposit'),
      onPress: () => navigate('Deposit', { currency: fundingCurrency }),
    },
    unverified_limit_exceeded: {
      label: t('identity:verify'),
      onPress: () => navigate('Identity'),
    },
  };

  if (isDelayed) {
    return (
      <Notice
        icon="progress-clock"
        title={t('status.delayed')}
        message={t('status.delayedMessage')}
      />
    );
  }
  if (!lastRun?.stopReason) {
    return null;
  }
  return (
    <Notice
      tone={lastRun.stopReason === 'plan_nothing_due' ? 'info' : 'warning'}
      title={t('status.stopped', { time: formatDateTime(lastRun.createdAt) })}
      message={PLAN_STOP_TEXTS[language][lastRun.stopReason]}
      action={remedies[lastRun.stopReason]}
    />
  );
}
