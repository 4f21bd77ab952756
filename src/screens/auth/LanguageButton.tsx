import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import LanguageSheet from '../../components/LanguageSheet';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { radius, useTheme } from '../../theme';

export default function LanguageButton(): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        label={languageName}
        aria-label={`${t('language')}, ${languageName}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
        style={{ borderColor: colors.outline, borderRadius: radius.pill }}
      />
      <LanguageSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
