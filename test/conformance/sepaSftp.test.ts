import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { buildNotification } from '../../dev/bankMessages';
import { createSepaRails } from '../../server/src/rails/sepa/createSepaRails';
import {
  fetchFilesJob,
  sendFilesJob,
} from '../../server/src/rails/sepa/exchangeFiles';
import { sepaSettingsSchema } from '../../server/src/rails/sepa/settings';
import { createMoneyTestServer } from '../server/createMoneyTestServer';
import { fetchReceipt, requestWithdrawal } from '../server/moneyRequests';
import { findOrders } from '../server/paymentFiles';
import { COLLECTION_ACCOUNT } from '../server/railFixtures';
import { startSftpServer } from './startSftpServer';
import { validateSchema } from './validateSchema';

const sftpServer = await startSftpServer();
afterAll(sftpServer.stop);
const settings = sepaSettingsSchema.parse({
  ...sftpServer.environment,
  SEPA_ACCOUNT_NAME: COLLECTION_ACCOUNT.holderName,
  SEPA_IBAN: COLLECTION_ACCOUNT.iban,
  SEPA_BIC: COLLECTION_ACCOUNT.bic,
});
const server = await createMoneyTestServer({
  settings,
  createRails: createSepaRails,
});

function connectWithHostKey(hostKey) {
  const { bankServer } = createSepaRails({
    ...server.context,
    settings: { ...settings, SEPA_SFTP_HOST_KEY: hostKey },
  });
  return bankServer.withSession(async () => {});
}

test("a payout arrives once as a valid pain.001, and the bank's reply completes it", async () => {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  const { id } = await requestWithdrawal(holder, '40', 'EUR');
  await server.runJobs();
  await server.runJob(sendFilesJob, {});
  await server.runJob(sendFilesJob, {});

  const fileNames = readdirSync(settings.SEPA_UPLOAD_DIRECTORY);
  expect(fileNames).toEqual([expect.stringMatching(/^pain001-\w{32}\.xml$/)]);
  const content = readFileSync(
    join(settings.SEPA_UPLOAD_DIRECTORY, fileNames[0]),
  );
  validateSchema(content, 'pain.001.001.09');

  const [{ endToEndId }] = findOrders([content.toString()], id);
  writeFileSync(
    join(settings.SEPA_DOWNLOAD_DIRECTORY, 'notification.xml'),
    buildNotification({
      id: 'NOTIFICATION',
      iban: COLLECTION_ACCOUNT.iban,
      entries: [{ amount: '-40.00', bankReference: 'BANK-1', endToEndId }],
    }),
  );
  await server.runJob(fetchFilesJob, {});
  await server.runJobs();
  expect(await fetchReceipt(holder, id)).toMatchObject({
    status: 'completed',
    externalRef: 'BANK-1',
  });
});

test('a server whose key is not the pinned one is refused', async () => {
  await expect(connectWithHostKey(sftpServer.unrelatedKey)).rejects.toThrow(
    'verification failed',
  );
});

test('a pinned RSA key is accepted from a server that also has an Ed25519 key', async () => {
  await expect(
    connectWithHostKey(sftpServer.rsaHostKey),
  ).resolves.toBeUndefined();
});
