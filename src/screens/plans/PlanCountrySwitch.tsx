import { PLAN_CURRENCIES, type PlanCurrency } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PillSwitch from '../../components/PillSwitch';
import { PLAN_COUNTRIES } from './planCountries';

interface PlanCountrySwitchProps {
  currency: PlanCurrency;
}

export default function PlanCountrySwitch({
  currency,
}: PlanCountrySwitchProps): ReactElement {
  const { t } = useTranslation('bills');
  const { navigate } = useNavigation();

  return (
    <PillSwitch<PlanCurrency>
      label={t('country')}
      options={PLAN_CURRENCIES.map(value => ({
        value,
        label: t(`countries.${PLAN_COUNTRIES[value]}`),
      }))}
      value={currency}
      onChange={value => navigate('Plan', { currency: value })}
    />
  );
}
