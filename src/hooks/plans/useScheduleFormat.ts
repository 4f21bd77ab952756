import type { PlanSchedule } from '@orilla/contract/plans';
import { useTranslation } from 'react-i18next';

export const LAST_DAYS = { weekly: 7, monthly: 31 } as const;

type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** The formatter writes `Every Monday` or `Day 5 of each month`. */
export function useScheduleFormat(): (schedule: PlanSchedule) => string {
  const { t } = useTranslation('plans');

  return ({ frequency, day }) => {
    if (frequency === 'weekly') {
      return t(`schedule.weekdays.${day as Weekday}`);
    }
    return day === LAST_DAYS.monthly
      ? t('schedule.lastDayOfMonth')
      : t('schedule.dayOfMonth', { day });
  };
}
