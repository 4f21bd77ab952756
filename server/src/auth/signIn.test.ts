import { authRoutes } from '@orilla/contract/auth';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';
import { generateEmail, signIn } from '../../../test/server/signIn';
import { deleteExpiredCredentialsJob } from './deleteExpiredCredentials';

const server = await createTestServer({
  settings: { CODES_PER_RECIPIENT_PER_HOUR: 3, CODES_PER_CALLER_PER_HOUR: 6 },
});
const instances = [server, await server.addInstance()];
afterAll(server.close);
beforeEach(() => server.clock.advance({ hours: 1 }));

async function requestCode(email = generateEmail()) {
  await server.request(authRoutes.requestCode, { body: { email } });
  const code = server.outbox.getLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(email, code, instanceIndex = 0) {
  return instances[instanceIndex % 2].request(authRoutes.verifyCode, {
    body: { email, code },
  });
}

test('a new address starts onboarding', async () => {
  expect(await signIn(server)).toMatchObject({ stage: 'onboarding' });
});

test('a returning holder must prove the PIN', async () => {
  const { email } = await server.createHolder();
  expect(await signIn(server, email)).toMatchObject({ stage: 'pin_required' });
});

test('the response does not reveal whether an account exists', async () => {
  const { email } = await server.createHolder();
  expect(
    await server.request(authRoutes.requestCode, { body: { email } }),
  ).toEqual(
    await server.request(authRoutes.requestCode, {
      body: { email: generateEmail() },
    }),
  );
});

test('an address in upper case and a code with a space are accepted', async () => {
  const { email, code } = await requestCode();
  const tokens = await verifyCode(
    ` ${email.toUpperCase()} `,
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );
  expect(Object.keys(tokens)).toEqual(['token', 'refreshToken', 'stage']);
});

test('the mail is in the requested language', async () => {
  await server.request(authRoutes.requestCode, {
    body: { email: generateEmail(), locale: 'es' },
  });
  expect(server.outbox.mails.at(-1).subject).toBe(
    'Tu código para entrar en Orilla',
  );
});

test('concurrent uses of one code start one session', async () => {
  const { email, code } = await requestCode();
  const attempts = Array.from({ length: 20 }, (_, index) =>
    verifyCode(email, code, index),
  );
  expect(await countOutcomes(attempts)).toEqual({ ok: 1, code_expired: 19 });
});

test('twenty concurrent wrong codes on two instances get five attempts', async () => {
  const { email, code, wrongCode } = await requestCode();
  const attempts = Array.from({ length: 20 }, (_, index) =>
    verifyCode(email, wrongCode, index),
  );
  expect(await countOutcomes(attempts)).toEqual({
    code_invalid: 5,
    code_expired: 15,
  });
  await expect(verifyCode(email, code)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('the correct code is accepted on the fifth attempt', async () => {
  const { email, code, wrongCode } = await requestCode();
  for (const attemptsRemaining of [4, 3, 2, 1]) {
    await expect(verifyCode(email, wrongCode)).rejects.toMatchObject({
      details: { attemptsRemaining },
    });
  }
  expect(await verifyCode(email, code)).toHaveProperty('token');
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await requestCode();
  server.clock.advance({ minutes: 10 });
  await expect(verifyCode(email, code)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('a code is invalid for another address', async () => {
  const { code } = await requestCode();
  await expect(verifyCode(generateEmail(), code)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('codes for one recipient are limited until the window ends', async () => {
  const email = generateEmail();
  await Promise.all([
    requestCode(email),
    requestCode(email),
    requestCode(email),
  ]);
  await expect(requestCode(email)).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 3600 },
  });

  server.clock.advance({ hours: 1 });
  expect(await requestCode(email)).toHaveProperty('code');
});

test('codes are limited for one IPv6 subnet across recipients', async () => {
  const requests = Array.from({ length: 8 }, (_, index) =>
    server.request(authRoutes.requestCode, {
      body: { email: generateEmail() },
      remoteAddress: `2001:db8::${index + 1}`,
    }),
  );
  expect(await countOutcomes(requests)).toEqual({ ok: 6, rate_limited: 2 });
});

test('a delivery failure is reported without logging the recipient', async () => {
  const email = generateEmail();
  vi.spyOn(server.outbox, 'sendMail').mockRejectedValueOnce(
    new Error(`550 ${email} is unknown`),
  );
  await expect(requestCode(email)).rejects.toMatchObject({
    code: 'code_undeliverable',
  });
  expect(server.logLines.join()).not.toContain(email);
});

test('the scheduled job deletes only expired codes', async () => {
  await requestCode();
  server.clock.advance({ minutes: 10 });
  const { email, code } = await requestCode();
  await server.runJob(deleteExpiredCredentialsJob, {});

  expect(
    await server.context.database
      .selectFrom('oneTimeCodes')
      .select('key')
      .execute(),
  ).toHaveLength(1);
  expect(await verifyCode(email, code)).toHaveProperty('token');
});
