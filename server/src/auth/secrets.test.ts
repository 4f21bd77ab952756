import { authRoutes } from '@orilla/contract/auth';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer();
afterAll(server.close);

const { email, pin, token, refreshToken, request } =
  await server.createHolder();
const { deviceSecret } = await request(authRoutes.createDeviceSecret, {
  body: { pin },
});
await request(authRoutes.requestCode, { body: { email } });
await server.api.inject(`/unknown/${token}?pin=${pin}`);
const code = server.outbox.getLatestCode(email);
const secretPattern = new RegExp(
  [
    `\\b${pin}\\b`,
    `\\b${code}\\b`,
    token,
    deviceSecret,
    ...refreshToken.split('.'),
  ].join('|'),
);

test('the log holds routes but no secret or address', () => {
  const log = server.logLines.join('');
  expect(log).toContain('/auth/device-secret');
  expect(log).not.toMatch(secretPattern);
  expect(log).not.toContain(email);
});

test.each(['sessions', 'pins', 'one_time_codes'])(
  'the %s table holds no secret in plain text',
  async tableName => {
    const { rows } = await server.context.pool.query(
      `select * from ${tableName}`,
    );
    expect(rows).toHaveLength(1);
    expect(Object.values(rows[0]).join(' ')).not.toMatch(secretPattern);
  },
);

test('a logged error loses the data attached to it', () => {
  server.context.logger.error(
    Object.assign(new Error('Partner refused'), { config: { data: token } }),
  );
  expect(server.logLines.at(-1)).toContain('Partner refused');
  expect(server.logLines.at(-1)).not.toContain(token);
});
