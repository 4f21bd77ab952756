import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../i18n/languageNames';
import { usePreferencesStore } from '../stores/preferencesStore';
import SelectSheet from './SelectSheet';

interface LanguageSheetProps {
  visible: boolean;
  onClose(): void;
}

export default function LanguageSheet(props: LanguageSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const { language, setLanguage } = usePreferencesStore();

  return (
    <SelectSheet
      {...props}
      title={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={setLanguage}
    />
  );
}
