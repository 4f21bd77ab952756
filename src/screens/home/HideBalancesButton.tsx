import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { usePreferencesStore } from '../../stores/preferencesStore';

export default function HideBalancesButton(): ReactElement {
  const { t } = useTranslation('home');
  const { hideBalances, toggleHideBalances } = usePreferencesStore();

  return (
    <IconButton
      icon={hideBalances ? 'eye-off-outline' : 'eye-outline'}
      label={t(hideBalances ? 'showBalances' : 'hideBalances')}
      onPress={toggleHideBalances}
    />
  );
}
