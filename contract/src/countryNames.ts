import type { Locale } from './common';
import countryNames from './countryNames.generated.json';

const COUNTRY_NAMES: Record<string, Record<Locale, string>> = countryNames;

export function getCountryName(code: string, locale: Locale): string {
  return COUNTRY_NAMES[code]?.[locale] ?? code;
}
