import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import { isEuCountry } from './countries';
import { normalizePastedText } from './text';

export interface Phone {
  e164: string;
  country: string;
  isMobile: boolean;
}

/** Parses any valid number. `defaultCountry` applies if `input` has no calling code. */
export function parsePhone(
  input: string,
  defaultCountry?: string,
): Phone | null {
  const phone = parsePhoneNumberFromString(
    normalizePastedText(input).replace(/^00/, '+'),
    defaultCountry && isSupportedCountry(defaultCountry)
      ? defaultCountry
      : undefined,
  );
  if (!phone?.country || !phone.isValid()) {
    return null;
  }
  const type = phone.getType();
  return {
    e164: phone.number,
    country: phone.country,
    isMobile: type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE',
  };
}

/** Returns a mobile number in E.164 form, or null if `input` is not one. */
export function normalizePhone(
  input: string,
  defaultCountry?: string,
): string | null {
  let phone = parsePhone(input, defaultCountry);
  // Argentine mobiles are commonly written without the 9 or 15 that distinguishes them from landlines.
  if (phone?.country === 'AR' && !phone.isMobile) {
    phone = parsePhone(phone.e164.replace('+54', '+549'));
  }
  return phone?.isMobile ? phone.e164 : null;
}

export function isEuPhone(e164: string): boolean {
  const phone = parsePhone(e164);
  return phone !== null && isEuCountry(phone.country);
}

/** Groups an E.164 number for display, such as `+34 612 34 56 78`. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
