// Hermes has no Intl.DisplayNames, so the app ships the names from Node's Unicode CLDR data.
// Run `npx tsx scripts/generateCountryNames.ts` after adding a locale.
import { writeFile } from 'node:fs/promises';
import { LOCALES } from '@orilla/contract/common';
import { COUNTRY_CODES } from '@orilla/contract/countries';
import { format } from 'prettier';

const OUTPUT_URL = new URL(
  '../contract/src/countryNames.generated.json',
  import.meta.url,
);

function getNamesByLocale(code: string): Record<string, string | undefined> {
  return Object.fromEntries(
    LOCALES.map(locale => [
      locale,
      new Intl.DisplayNames(locale, { type: 'region' }).of(code),
    ]),
  );
}

const names = Object.fromEntries(
  COUNTRY_CODES.map(code => [code, getNamesByLocale(code)]),
);
await writeFile(
  OUTPUT_URL,
  await format(JSON.stringify(names), { parser: 'json' }),
);
