import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from 'libphonenumber-js/max';
import { z } from 'zod';

export const COUNTRY_CODES: readonly string[] = getCountries();

const EU_MEMBER_STATES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';
// Parts of Finland and France that are in the EU and have a code of their own.
const EU_REGIONS = 'AX GF GP MF MQ RE YT';

export const EU_COUNTRY_CODES: readonly string[] =
  `${EU_MEMBER_STATES} ${EU_REGIONS}`.split(' ');

/** An ISO 3166-1 alpha-2 code. */
export const countrySchema = z
  .string()
  .length(2)
  .toUpperCase()
  .refine((code): boolean => isSupportedCountry(code), 'Unknown country code');

export function isEuCountry(code: string): boolean {
  return EU_COUNTRY_CODES.includes(code);
}

/** Returns the calling code with its plus sign, such as `+34`. */
export function getCallingCode(code: string): string {
  if (!isSupportedCountry(code)) {
    throw new RangeError(`Unknown country code "${code}"`);
  }
  return `+${getCountryCallingCode(code)}`;
}
