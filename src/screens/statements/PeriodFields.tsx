import { MIN_STATEMENT_DATE } from '@orilla/contract/statements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import DateField from '../../components/DateField';
import {
  getPresetPeriod,
  PERIOD_PRESETS,
  type StatementPeriod,
} from '../../utils/statementPeriods';

interface PeriodFieldsProps {
  period: StatementPeriod;
  onChange(period: StatementPeriod): void;
}

/** A date that passes the other one moves it too, so the period is always valid. */
export default function PeriodFields({
  period: { from, to },
  onChange,
}: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation('statements');
  const today = getPresetPeriod('thisMonth').to;
  const bounds = { minimumDate: MIN_STATEMENT_DATE, maximumDate: today };
  const selectedPreset = PERIOD_PRESETS.find(preset => {
    const period = getPresetPeriod(preset);
    return period.from === from && period.to === to;
  });

  return (
    <>
      <ChipGroup
        label={t('period')}
        options={PERIOD_PRESETS.map(value => ({
          value,
          label: t(`presets.${value}`),
        }))}
        value={selectedPreset}
        onChange={preset => onChange(getPresetPeriod(preset))}
      />
      <DateField
        {...bounds}
        label={t('from')}
        value={from}
        onChange={date => onChange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        {...bounds}
        label={t('to')}
        value={to}
        onChange={date =>
          onChange({ from: date < from ? date : from, to: date })
        }
      />
    </>
  );
}
