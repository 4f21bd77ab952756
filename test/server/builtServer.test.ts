import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { build } from 'vite';
import { afterAll, expect, test } from 'vitest';
import { createInbox } from '../../dev/sandbox/messages/createInbox';
import { startSmtpCatcher } from '../../dev/sandbox/messages/startSmtpCatcher';
import { systemClock } from '../../server/src/clock';
import { resolveServerPath } from '../../server/src/paths';
import { buildServer, startBuiltServer } from './builtServer';
import { createTestDatabase } from './createTestDatabase';

await buildServer();
const database = await createTestDatabase();
const smtpCatcher = await startSmtpCatcher(createInbox(systemClock));
const environment = {
  DATABASE_URL: database.url,
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: smtpCatcher.url,
  TRUSTED_PROXIES: '127.0.0.1',
};
const server = await startBuiltServer(environment);
afterAll(async () => {
  await server.stop();
  await smtpCatcher.stop();
  await database.drop();
});

async function fetchStatus(url) {
  return (await fetch(url)).status;
}

test('a build that imports a module of dev/ fails', async () => {
  const input = [resolveServerPath('../dev/waitUntil.ts')];
  await expect(
    build({
      root: resolveServerPath('.'),
      logLevel: 'silent',
      build: { write: false, rolldownOptions: { input } },
    }),
  ).rejects.toThrow('imports dev/waitUntil.ts');
});

test('refuses to start without TLS', async () => {
  await expect(
    startBuiltServer({ ...environment, TRUSTED_PROXIES: undefined }),
  ).rejects.toThrow(/code 1:.*The API requires TLS/s);
});

test.each(['/health', '/ready'])('answers the probe %s', async path => {
  expect(await fetchStatus(server.monitoringUrl + path)).toBe(200);
});

test('reports requests and queues in the Prometheus format', async () => {
  await fetch(`http://${server.apiHost}/transactions/secret-id`);
  const metrics = await (await fetch(`${server.monitoringUrl}/metrics`)).text();
  expect(metrics).toContain(
    'orilla_http_request_duration_seconds_count{method="GET",route="/transactions/:id",status="401"} 1',
  );
  expect(metrics).toContain('orilla_attention_items{kind="outgoingPaused"} 0');
});

test('serves no metrics on the public port', async () => {
  expect(await fetchStatus(`http://${server.apiHost}/metrics`)).toBe(404);
});

test('finishes a request in progress after SIGTERM', async () => {
  const { apiHost, monitoringUrl, stop } = await startBuiltServer({
    ...environment,
    PROCESS_ROLE: 'api',
  });
  const request = createRequest(`http://${apiHost}/auth/otp/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  const exitCode = stop();
  await expect
    .poll(() => fetchStatus(`${monitoringUrl}/ready`), { timeout: 20_000 })
    .toBe(503);
  request.end(JSON.stringify({ email: 'ana@example.com' }));

  const [response] = await once(request, 'response');
  response.resume();
  expect(response.statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
