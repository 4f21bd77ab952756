import { COUNTRY_CODES } from '@orilla/contract/countries';
import { getCountryName } from '@orilla/contract/countryNames';
import { useMemo } from 'react';
import type { SelectOption } from '../components/SelectSheet';
import { useLanguage } from './useLanguage';

/** Returns every country by name, after `suggestedCountries`. */
export function useCountryOptions(
  suggestedCountries: readonly string[] = [],
): SelectOption<string>[] {
  const language = useLanguage();
  const options = useMemo(() => {
    const collator = new Intl.Collator(language);
    return COUNTRY_CODES.map(code => ({
      value: code,
      label: getCountryName(code, language),
    })).sort((first, second) => collator.compare(first.label, second.label));
  }, [language]);

  return [
    ...options.filter(({ value }) => suggestedCountries.includes(value)),
    ...options.filter(({ value }) => !suggestedCountries.includes(value)),
  ];
}
