import { ERROR_STATUS } from '@orilla/contract/errors';
import { en } from './locales/en';
import { es } from './locales/es';

/** Replaces each text in `resources` with its sorted `{{placeholders}}`. */
function getPlaceholders(resources: object): object {
  return JSON.parse(JSON.stringify(resources), (_key, value) =>
    typeof value === 'string' && value !== ''
      ? [...new Set(value.match(/{{.+?}}/g))].sort()
      : value,
  );
}

test('Spanish and English have the same keys and placeholders', () => {
  expect(getPlaceholders(es)).toEqual(getPlaceholders(en));
});

test('every error code has a text', () => {
  expect(Object.keys(en.errors.codes).sort()).toEqual(
    Object.keys(ERROR_STATUS).sort(),
  );
});
