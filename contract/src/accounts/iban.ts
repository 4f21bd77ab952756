import {
  composeIBAN,
  countrySpecs,
  isSEPACountry,
  isValidIBAN,
} from 'ibantools';
import { acceptAccount, rejectAccount, type ParsedAccount } from './account';

// These joined SEPA after the list in ibantools was compiled.
const RECENT_SEPA_COUNTRIES = ['AL', 'MD', 'ME', 'MK', 'RS'];

/** Returns undefined if `country` has no IBANs. */
export function getIbanLength(country: string): number | undefined {
  return countrySpecs[country.toUpperCase()]?.chars;
}

/** Parses an IBAN that has no separators. */
export function parseIban(text: string): ParsedAccount {
  const accountRef = text.toUpperCase();
  const country = accountRef.slice(0, 2);
  if (accountRef.length !== getIbanLength(country)) {
    return rejectAccount('iban_length');
  }
  if (!isValidIBAN(accountRef)) {
    return rejectAccount('iban_checksum');
  }
  if (!isSEPACountry(country) && !RECENT_SEPA_COUNTRIES.includes(country)) {
    return rejectAccount('iban_outside_sepa');
  }
  return acceptAccount({ kind: 'iban', accountRef, country, network: null });
}

/** `bban` must already hold its national check digits, in countries that have them. */
export function buildIban(country: string, bban: string): string {
  const iban = composeIBAN({ countryCode: country, bban });
  if (iban === null || !isValidIBAN(iban)) {
    throw new RangeError(`"bban" is not a valid BBAN of country "${country}"`);
  }
  return iban;
}
