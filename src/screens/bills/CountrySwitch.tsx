import { BILL_COUNTRIES, type BillCountry } from '@orilla/contract/billers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PillSwitch from '../../components/PillSwitch';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';

interface CountrySwitchProps {
  /** Listed first. */
  homeCountry: BillCountry;
  value: BillCountry;
  onChange(country: BillCountry): void;
}

export default function CountrySwitch({
  homeCountry,
  value,
  onChange,
}: CountrySwitchProps): ReactElement {
  const { t } = useTranslation('bills');
  const [selectedCountry, selectCountry] = useOptimisticValue(value, onChange);
  const countries = [
    homeCountry,
    ...BILL_COUNTRIES.filter(country => country !== homeCountry),
  ];

  return (
    <PillSwitch<BillCountry>
      label={t('country')}
      options={countries.map(country => ({
        value: country,
        label: t(`countries.${country}`),
      }))}
      value={selectedCountry}
      onChange={selectCountry}
    />
  );
}
