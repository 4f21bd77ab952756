import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../src/i18n/locales',
);

export type Translate = (
  key: string,
  values?: Record<string, string>,
) => string;

/** Translates the app's own `namespace:key` texts, so that one flow serves every language. */
export async function createTranslator(language: string): Promise<Translate> {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const namespaces = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  const t = await createInstance().init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`No "${language}" text has the key "${key}"`);
    },
  });
  return t as Translate;
}
