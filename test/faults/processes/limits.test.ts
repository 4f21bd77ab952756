import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { authRoutes } from '@orilla/contract/auth';
import { recoveryRoutes } from '@orilla/contract/recovery';
import { MAX_UPLOAD_FILE_BYTES } from '@orilla/contract/upload';
import { afterAll, expect, test } from 'vitest';
import { buildServer, startBuiltServer } from '../../server/builtServer';
import { createTestServer } from '../../server/createTestServer';
import { createEnvironment, MEMORY_CAP_MB } from './createEnvironment';

const REQUESTS_PER_MINUTE = 100;
const UPLOAD_COUNT = 40;

const server = await createTestServer({ features: [] });
await buildServer();
const api = await startBuiltServer({
  ...(await createEnvironment(server)),
  PROCESS_ROLE: 'api',
  REQUESTS_PER_CALLER_PER_MINUTE: String(REQUESTS_PER_MINUTE),
});
afterAll(async () => {
  api.kill();
  await server.close();
});

/** Announces a gigabyte and sends only `bodyStart`, so a response proves that the server did not wait. */
function startRequest(path: string, contentType: string, bodyStart: Buffer) {
  const clientRequest = request(`http://${api.apiHost}${path}`, {
    method: 'POST',
    headers: { 'content-type': contentType, 'content-length': 1e9 },
  });
  return {
    sent: new Promise(resolve => clientRequest.write(bodyStart, resolve)),
    errorCode: once(
      clientRequest.on('error', () => {}),
      'response',
    ).then(
      async ([response]) => JSON.parse(await text(response)).code,
      error => error.code,
    ),
  };
}

function buildFormStart(fileSize: number) {
  return Buffer.concat([
    Buffer.from(
      '--b\r\nContent-Disposition: form-data; name="selfie"; filename="a"\r\n\r\n',
    ),
    Buffer.alloc(fileSize),
  ]);
}

function startUpload(formStart: Buffer) {
  const { path } = recoveryRoutes.submitRecovery;
  return startRequest(path, 'multipart/form-data; boundary=b', formStart);
}

async function fetchResidentMegabytes() {
  const metrics = await (await fetch(`${api.monitoringUrl}/metrics`)).text();
  return /^process_resident_memory_bytes (\d+)/m.exec(metrics)[1] / 2 ** 20;
}

test('an oversized JSON body is refused before it has arrived', async () => {
  const { path } = authRoutes.requestCode;
  const { errorCode } = startRequest(
    path,
    'application/json',
    Buffer.from('['),
  );

  expect(await errorCode).toBe('payload_too_large');
}, 60_000);

test('an oversized file is refused before it has arrived', async () => {
  const { errorCode } = startUpload(buildFormStart(2 * MAX_UPLOAD_FILE_BYTES));

  expect(await errorCode).toBe('payload_too_large');
}, 60_000);

test('many unfinished uploads of an anonymous caller stay under the memory cap', async () => {
  const formStart = buildFormStart(MAX_UPLOAD_FILE_BYTES - 1);
  const uploads = Array.from({ length: UPLOAD_COUNT }, () =>
    startUpload(formStart),
  );
  await Promise.all(
    uploads.map(({ sent, errorCode }) => Promise.race([sent, errorCode])),
  );

  expect(await fetchResidentMegabytes()).toBeLessThan(MEMORY_CAP_MB);
  expect(await Promise.race(uploads.map(upload => upload.errorCode))).toBe(
    'rate_limited',
  );
}, 120_000);

test('a caller over the rate limit is refused while another is served', async () => {
  const fetchStatus = async (address: string) => {
    const headers = { 'x-forwarded-for': address };
    return (await fetch(`http://${api.apiHost}/health`, { headers })).status;
  };
  const statuses = await Promise.all(
    Array.from({ length: REQUESTS_PER_MINUTE + 1 }, () =>
      fetchStatus('192.0.2.1'),
    ),
  );

  expect(statuses).toContain(429);
  expect(await fetchStatus('192.0.2.2')).toBe(200);
}, 60_000);
