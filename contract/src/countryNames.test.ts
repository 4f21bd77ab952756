import { expect, it } from 'vitest';
import { LOCALES } from './common';
import { COUNTRY_CODES } from './countries';
import { getCountryName } from './countryNames';

it('translates a name', () => {
  expect(LOCALES.map(locale => getCountryName('ES', locale))).toEqual([
    'Spain',
    'España',
  ]);
});

it.each(LOCALES)('has a name in %s for every country', locale => {
  expect(
    COUNTRY_CODES.filter(code => getCountryName(code, locale) === code),
  ).toEqual([]);
});
