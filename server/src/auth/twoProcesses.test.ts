import { authRoutes } from '@orilla/contract/auth';
import { afterAll, expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';
import { generateEmail } from '../../../test/server/signIn';
import { startApiProcess } from '../../../test/server/startApiProcess';
import { systemClock } from '../clock';
import { issueCode } from './oneTimeCodes';

const server = await createTestServer();
const processes = await Promise.all([
  startApiProcess(server.context.settings),
  startApiProcess(server.context.settings),
]);
afterAll(async () => {
  await Promise.all(processes.map(apiProcess => apiProcess.stop()));
  await server.close();
});

function sendTwentyRequests(route, body, headers = {}) {
  return countOutcomes(
    Array.from({ length: 20 }, async (_value, index) => {
      const response = await fetch(processes[index % 2].url + route.path, {
        method: route.method,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      });
      if (!response.ok) {
        throw await response.json();
      }
    }),
  );
}

test('twenty concurrent wrong PINs over two processes get five attempts', async () => {
  const { token } = await server.createHolder();

  const outcomes = await sendTwentyRequests(
    authRoutes.confirmSession,
    { confirmation: { pin: '000000' } },
    { authorization: `Bearer ${token}` },
  );

  // The fifth attempt is the one that starts the lock.
  expect(outcomes).toEqual({ pin_invalid: 4, pin_locked: 16 });
});

test('twenty concurrent wrong codes over two processes get five attempts', async () => {
  const email = generateEmail();
  const code = await issueCode(
    { ...server.context, clock: systemClock },
    { purpose: 'sign_in', recipient: email },
  );

  const outcomes = await sendTwentyRequests(authRoutes.verifyCode, {
    email,
    code: code === '000000' ? '000001' : '000000',
  });

  expect(outcomes).toEqual({ code_invalid: 5, code_expired: 15 });
});
