import { LOCALES, type Locale } from '@orilla/contract/common';

/** Each name is in its own language, so it is never translated. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
};

export const LANGUAGE_OPTIONS = LOCALES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
