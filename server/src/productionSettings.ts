import pg from 'pg';
import { isLoopbackHost } from './rails/isLoopbackUrl';
import { parseSettings, type Settings } from './settings';

type Environment = Record<string, string | undefined>;

function isDatabaseConnectionSecure(databaseUrl: string): boolean {
  // pg also takes the host from a query parameter or PGHOST.
  const { host } = new pg.Client(databaseUrl);
  const isLocal = host.startsWith('/') || isLoopbackHost(host);
  const sslMode = new URL(databaseUrl).searchParams.getAll('sslmode').at(-1);
  return isLocal || sslMode === 'verify-full';
}

function listViolations(
  settings: Settings,
  environment: Environment,
): string[] {
  const { TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES, SMTP_URL } = settings;
  const rules = [
    {
      isMet: new URL(settings.PUBLIC_URL).protocol === 'https:',
      message: 'PUBLIC_URL must use https',
    },
    {
      isMet: Boolean(TLS_CERT_FILE) === Boolean(TLS_KEY_FILE),
      message: 'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
    },
    {
      isMet:
        settings.PROCESS_ROLE === 'worker' ||
        Boolean(TLS_CERT_FILE || TRUSTED_PROXIES),
      message:
        'The API requires TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or list the proxy that terminates TLS in TRUSTED_PROXIES',
    },
    {
      isMet: isDatabaseConnectionSecure(settings.DATABASE_URL),
      message: 'DATABASE_URL requires sslmode=verify-full off loopback',
    },
    {
      isMet: !SMTP_URL || new URL(SMTP_URL).search === '',
      message: 'SMTP_URL must have no query options, which can turn off TLS',
    },
    {
      isMet: environment.NODE_TLS_REJECT_UNAUTHORIZED !== '0',
      message:
        'NODE_TLS_REJECT_UNAUTHORIZED must not turn off certificate checks',
    },
  ];
  return rules.filter(rule => !rule.isMet).map(rule => `✖ ${rule.message}`);
}

/** `parseSettings`, which also refuses any connection that would leave the host unencrypted. */
export function parseProductionSettings(environment: Environment): Settings {
  const settings = parseSettings(environment);
  const violations = listViolations(settings, environment);
  if (violations.length > 0) {
    throw new Error(`Invalid settings:\n${violations.join('\n')}`);
  }
  return settings;
}
