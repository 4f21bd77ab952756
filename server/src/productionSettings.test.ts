import { expect, test } from 'vitest';
import { parseProductionSettings } from './productionSettings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/orilla',
  PUBLIC_URL: 'https://orilla.example',
  SECRET_KEY: 'k'.repeat(32),
  TRUSTED_PROXIES: '127.0.0.1',
};

test.each([
  ['PUBLIC_URL', 'http://orilla.example'],
  ['TRUSTED_PROXIES', undefined],
  ['TRUSTED_PROXIES', ''],
  ['TLS_CERT_FILE', 'certificate-without-key.pem'],
  ['DATABASE_URL', 'postgres://db.example/orilla'],
  ['DATABASE_URL', 'postgres://db.example/orilla?sslmode=no-verify'],
  ['DATABASE_URL', 'postgres://localhost/orilla?host=db.example'],
  ['PARTNER_URL', 'http://partner.example'],
  ['SMTP_URL', 'smtp://mail.example?ignoreTLS=true'],
  ['NODE_TLS_REJECT_UNAUTHORIZED', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() =>
    parseProductionSettings({ ...ENVIRONMENT, [name]: value }),
  ).toThrow(name);
});

test.each([
  { DATABASE_URL: 'postgres://db.example/orilla?sslmode=verify-full' },
  { DATABASE_URL: 'postgres:///orilla?host=/run/postgresql' },
  {
    TRUSTED_PROXIES: undefined,
    TLS_CERT_FILE: 'cert.pem',
    TLS_KEY_FILE: 'key.pem',
  },
  { TRUSTED_PROXIES: undefined, PROCESS_ROLE: 'worker' },
])('%j is accepted', overrides => {
  expect(() =>
    parseProductionSettings({ ...ENVIRONMENT, ...overrides }),
  ).not.toThrow();
});
