import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../stores/preferencesStore';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// Hermes lacks Intl.PluralRules. i18next then selects `_one` for 1 and
// `_other` otherwise, which suits English and Spanish but not every language.
void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: usePreferencesStore.getState().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
});
