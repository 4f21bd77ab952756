import { dataExportRoutes } from '@orilla/contract/dataExport';
import { expect, test } from 'vitest';
import { readArchive } from '../../../test/readArchive';
import { createHolderWithHistory } from '../../../test/server/createHolderWithHistory';
import { createPrivacyTestServer } from '../../../test/server/createPrivacyTestServer';
import {
  fetchEventTypes,
  readMessages,
  signInWithPin,
} from '../../../test/server/securityRequests';
import { ROWS_PER_PAGE } from './archives';
import { GRANT_LIFETIME_MINUTES, MAX_EXPORTS_PER_HOUR } from './exportGrants';

const server = await createPrivacyTestServer();

function requestExport({ request, pin }) {
  return request(dataExportRoutes.requestExport, {
    body: { confirmation: { pin } },
  });
}

function downloadExport({ token }) {
  return server.api.inject({
    url: dataExportRoutes.downloadExport.path,
    headers: { authorization: `Bearer ${token}` },
  });
}

async function exportFiles(holder) {
  await requestExport(holder);
  return readArchive((await downloadExport(holder)).rawPayload);
}

test('a holder who used every feature has rows in every file', async () => {
  const holder = await createHolderWithHistory(server, 'Iñaki D’Ejemplo');

  const files = await exportFiles(holder);

  expect(Object.keys(files).filter(path => files[path].length === 0)).toEqual(
    [],
  );
  expect(files['beneficiaries.json']).toMatchObject([
    { name: 'Iñaki D’Ejemplo', removedAt: expect.any(String) },
  ]);
});

test("the photos are the identity check's, not those of a recovery request", async () => {
  const files = await exportFiles(
    await createHolderWithHistory(server, 'Ana Ejemplo'),
  );

  const [{ passportImageId, selfieImageId }] = files['kycChecks.json'];
  expect(Object.keys(files).filter(path => path.startsWith('photos/'))).toEqual(
    [`photos/${passportImageId}.jpg`, `photos/${selfieImageId}.jpg`],
  );
});

test("no file holds another holder's data or a credential", async () => {
  await createHolderWithHistory(server, 'Walter Vecino');

  const files = await exportFiles(await server.createHolder());

  expect(JSON.stringify(files)).not.toMatch(/Vecino|hash|argon2/i);
});

test.each([ROWS_PER_PAGE, 2 * ROWS_PER_PAGE + 1])(
  'each of %i rows is exported once',
  async rowCount => {
    const holder = await server.createHolder();
    await server.context.pool.query(
      `insert into tickets (id, profile_id, topic, status, created_at, status_changed_at)
     select gen_random_uuid(), $1, 'other', 'closed', now(), now() from generate_series(1, $2::int)`,
      [holder.profileId, rowCount],
    );

    const ids = (await exportFiles(holder))['tickets.json'].map(row => row.id);

    expect([ids.length, new Set(ids).size]).toEqual([rowCount, rowCount]);
  },
);

test('a wrong PIN allows no download', async () => {
  const holder = await server.createHolder();

  await expect(
    requestExport({ ...holder, pin: '000000' }),
  ).rejects.toMatchObject({ code: 'pin_invalid' });

  expect((await downloadExport(holder)).statusCode).toBe(403);
});

test('a confirmation allows one download', async () => {
  const holder = await server.createHolder();
  await exportFiles(holder);

  expect((await downloadExport(holder)).statusCode).toBe(403);
});

test('a confirmation expires', async () => {
  const holder = await server.createHolder();
  await requestExport(holder);

  server.clock.advance({ minutes: GRANT_LIFETIME_MINUTES });

  expect((await downloadExport(holder)).statusCode).toBe(403);
});

test("a confirmation does not cover the holder's other devices", async () => {
  const holder = await server.createHolder();
  const otherDevice = await signInWithPin(server, holder.email, holder.pin);

  await requestExport(holder);

  expect((await downloadExport(otherDevice)).statusCode).toBe(403);
});

test('the holder is told of an export', async () => {
  const holder = await server.createHolder();

  await requestExport(holder);

  expect(await fetchEventTypes(holder)).toEqual(['data_exported']);
  expect(await readMessages(server, holder.email)).toContain(
    'If it wasn’t you',
  );
});

test('exports are rate-limited', async () => {
  const holder = await server.createHolder();
  for (let count = 0; count < MAX_EXPORTS_PER_HOUR; count++) {
    await requestExport(holder);
  }

  await expect(requestExport(holder)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
