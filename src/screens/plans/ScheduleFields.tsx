import type { PlanSchedule } from '@orilla/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import Notice from '../../components/Notice';
import PillSwitch from '../../components/PillSwitch';
import SelectField from '../../components/SelectField';
import {
  LAST_DAYS,
  useScheduleFormat,
} from '../../hooks/plans/useScheduleFormat';
import type { Option } from '../../types/Option';

const MIN_DAYS_IN_MONTH = 28;
const FREQUENCIES = ['none', 'weekly', 'monthly'] as const;
type Frequency = (typeof FREQUENCIES)[number];

/** `America/Argentina/Buenos_Aires` becomes `Buenos Aires`. */
function getCityName(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}

interface ScheduleFieldsProps {
  schedule: PlanSchedule | null;
  onChange(schedule: PlanSchedule | null): void;
}

export default function ScheduleFields({
  schedule,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('plans');
  const formatSchedule = useScheduleFormat();
  const timeZone = getTimeZone();

  function selectFrequency(frequency: Frequency): void {
    if (frequency !== schedule?.frequency) {
      onChange(frequency === 'none' ? null : { frequency, day: 1, timeZone });
    }
  }

  function listDayOptions(current: PlanSchedule): Option<string>[] {
    return Array.from({ length: LAST_DAYS[current.frequency] }, (_, index) => ({
      value: String(index + 1),
      label: formatSchedule({ ...current, day: index + 1 }),
    }));
  }

  return (
    <>
      <PillSwitch<Frequency>
        label={t('terms.schedule')}
        options={FREQUENCIES.map(value => ({
          value,
          label: t(`schedule.frequencies.${value}`),
        }))}
        value={schedule?.frequency ?? 'none'}
        onChange={selectFrequency}
      />
      {schedule && (
        <SelectField
          icon="calendar-outline"
          label={t('schedule.day')}
          hint={t(
            schedule.day > MIN_DAYS_IN_MONTH
              ? 'schedule.monthEndHint'
              : 'schedule.hint',
            {
              city: getCityName(schedule.timeZone),
            },
          )}
          options={listDayOptions(schedule)}
          value={String(schedule.day)}
          onChange={day => onChange({ ...schedule, day: Number(day) })}
        />
      )}
      {schedule && schedule.timeZone !== timeZone && (
        <Notice
          icon="earth"
          message={t('schedule.otherTimeZone')}
          action={{
            label: t('schedule.useTimeZone', { city: getCityName(timeZone) }),
            onPress: () => onChange({ ...schedule, timeZone }),
          }}
        />
      )}
    </>
  );
}
