import { expect, test } from 'vitest';
import { createRails } from './rails/createRails';
import { parseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/orilla',
  PUBLIC_URL: 'https://orilla.example',
  SECRET_KEY: 'k'.repeat(32),
};

test.each([
  ['SECRET_KEY', undefined],
  ['SECRET_KEY', 'short'],
  ['DATABASE_URL', 'orilla'],
  ['PORT', 'http'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('production rails need an SMTP server', () => {
  expect(() => createRails({ settings: parseSettings(ENVIRONMENT) })).toThrow(
    'SMTP_URL',
  );
});
