import { afterAll } from 'vitest';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { startSmtpCatcher } from '../../../dev/sandbox/messages/startSmtpCatcher';
import type { TestServer } from '../../server/createTestServer';

export const MEMORY_CAP_MB = 512;

/** The settings of a built server that shares the database and the sessions of `server`. */
export async function createEnvironment({ context: { settings } }: TestServer) {
  const smtpCatcher = await startSmtpCatcher({ addMessage() {} });
  afterAll(smtpCatcher.stop);
  return {
    DATABASE_URL: settings.DATABASE_URL,
    SECRET_KEY: settings.SECRET_KEY,
    SMTP_URL: smtpCatcher.url,
    TRUSTED_PROXIES: LOOPBACK_HOST,
    NODE_OPTIONS: `--max-old-space-size=${MEMORY_CAP_MB}`,
  };
}
