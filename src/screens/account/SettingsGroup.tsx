import { CURRENCIES } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CurrencyIcon from '../../components/CurrencyIcon';
import ListGroup from '../../components/ListGroup';
import SwitchRow from '../../components/SwitchRow';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useProfile } from '../../hooks/useProfile';
import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import {
  APPEARANCES,
  usePreferencesStore,
} from '../../stores/preferencesStore';
import SettingRow from './SettingRow';

export default function SettingsGroup(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const preferences = usePreferencesStore();
  const { data: profile } = useProfile();
  const { updateProfile } = useUpdateProfile();
  const currencyOptions = CURRENCIES.map(currency => {
    const name = t(`common:currencies.${currency}`);
    return {
      value: currency,
      label: currency,
      description: name === currency ? undefined : name,
      left: <CurrencyIcon currency={currency} />,
    };
  });

  return (
    <ListGroup>
      <SettingRow
        icon="cash-multiple"
        title={t('displayCurrency')}
        options={currencyOptions}
        value={profile?.displayCurrency}
        onSelect={displayCurrency => updateProfile({ displayCurrency })}
      />
      <SettingRow
        icon="translate"
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        value={preferences.language}
        onSelect={preferences.setLanguage}
      />
      <SettingRow
        icon="theme-light-dark"
        title={t('appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`appearance.${value}`),
        }))}
        value={preferences.appearance}
        onSelect={preferences.setAppearance}
      />
      <SwitchRow
        icon="eye-off-outline"
        title={t('hideBalances')}
        value={preferences.hideBalances}
        onValueChange={preferences.toggleHideBalances}
      />
    </ListGroup>
  );
}
