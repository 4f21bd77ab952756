import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { globalAgent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { depositRoutes } from '@orilla/contract/deposits';
import { expect, onTestFinished, test } from 'vitest';
import { buildStatusReport } from '../../dev/bankMessages';
import { createJsonClient } from '../../dev/createJsonClient';
import { LOOPBACK_HOST } from '../../dev/ports';
import { createInbox } from '../../dev/sandbox/messages/createInbox';
import { startSmtpCatcher } from '../../dev/sandbox/messages/startSmtpCatcher';
import { systemClock } from '../../server/src/clock';
import { enqueueJob } from '../../server/src/jobs/job';
import { startChainPollingJob } from '../../server/src/rails/chains/feature';
import {
  fetchFilesJob,
  sendFilesJob,
} from '../../server/src/rails/sepa/exchangeFiles';
import { findPayout } from '../../server/src/rails/sepa/payouts/payoutRecords';
import { setPrices } from '../../server/src/rates/setPrices';
import { findLatestReconciliation } from '../../server/src/reconciliation/listReconciliations';
import { reconcileRailsJob } from '../../server/src/reconciliation/reconcileRails';
import { buildServer, startBuiltServer } from '../server/builtServer';
import { startAnvil } from '../server/chains/startAnvil';
import { createTestServer } from '../server/createTestServer';
import {
  fetchReceipt,
  fetchWallets,
  requestExchange,
  requestWithdrawal,
} from '../server/moneyRequests';
import { findOrders } from '../server/paymentFiles';
import { COLLECTION_ACCOUNT } from '../server/railFixtures';
import { startSftpServer } from './startSftpServer';
import { validateSchema } from './validateSchema';

const TEST_TIMEOUT_MS = 300_000;
const POLL_OPTIONS = { timeout: 60_000, interval: 500 };

async function stopAfterTest(startup) {
  const service = await startup;
  onTestFinished(service.stop);
  return service;
}

/** Creates a certificate for loopback, which this process then trusts. */
function createTlsEnvironment() {
  const directory = mkdtempSync(join(tmpdir(), 'orilla-tls-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const options = `-x509 -newkey ed25519 -nodes -subj /CN=orilla -addext subjectAltName=IP:${LOOPBACK_HOST} -keyout key.pem -out cert.pem`;
  execFileSync('openssl', ['req', ...options.split(' ')], {
    cwd: directory,
    stdio: 'pipe',
  });
  const certificateFile = join(directory, 'cert.pem');
  globalAgent.options.ca = readFileSync(certificateFile);
  return {
    TLS_CERT_FILE: certificateFile,
    TLS_KEY_FILE: join(directory, 'key.pem'),
  };
}

/** Starts the built API, which has no signing key, and the built worker. Returns the API's URL. */
async function startDeployment(settings, railEnvironment) {
  const smtpCatcher = await stopAfterTest(
    startSmtpCatcher(createInbox(systemClock)),
  );
  const environment = {
    ...railEnvironment,
    DATABASE_URL: settings.DATABASE_URL,
    SECRET_KEY: settings.SECRET_KEY,
    SMTP_URL: smtpCatcher.url,
    CHAIN_POLL_SECONDS: '1',
    SEPA_ACCOUNT_NAME: COLLECTION_ACCOUNT.holderName,
    SEPA_IBAN: COLLECTION_ACCOUNT.iban,
    SEPA_BIC: COLLECTION_ACCOUNT.bic,
  };
  await buildServer();
  const [{ apiHost }] = await Promise.all([
    stopAfterTest(
      startBuiltServer({
        ...environment,
        ...createTlsEnvironment(),
        PROCESS_ROLE: 'api',
        ERC20_XPRV: undefined,
      }),
    ),
    stopAfterTest(startBuiltServer({ ...environment, PROCESS_ROLE: 'worker' })),
  ]);
  return `https://${apiHost}`;
}

test(
  'the built server credits a token transfer, exchanges it and pays it out by SEPA',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    // This server only seeds the database and brings scheduled jobs forward.
    const { context, createHolder, close } = await createTestServer();
    const { database, settings } = context;
    onTestFinished(close);
    const anvil = await stopAfterTest(startAnvil());
    const { environment: bank } = await stopAfterTest(startSftpServer());
    const apiUrl = await startDeployment(settings, {
      ...bank,
      ...(await anvil.createEnvironment()),
    });
    const { token, pin } = await createHolder({ kycStatus: 'approved' });
    const holder = { pin, ...createJsonClient(apiUrl, token) };

    const { address } = await holder.request(
      depositRoutes.getDepositInstructions,
      {
        query: { currency: 'USDT', network: 'ERC20' },
      },
    );
    await anvil.sendTokens(address, 'USDT', '108');
    await anvil.finalizeBlocks();
    await enqueueJob(database, startChainPollingJob, {});
    await expect
      .poll(() => fetchWallets(holder), POLL_OPTIONS)
      .toMatchObject({ USDT: { balance: '108.000000' } });

    await setPrices({ ...context, clock: systemClock }, { USDT: '1.08' });
    await requestExchange(holder, {
      from: 'USDT',
      to: 'EUR',
      fromAmount: '108',
    });
    const { id } = await requestWithdrawal(holder, '100', 'EUR');
    await expect
      .poll(() => findPayout(database, id), POLL_OPTIONS)
      .toBeDefined();
    await enqueueJob(database, sendFilesJob, {});
    await expect
      .poll(() => readdirSync(bank.SEPA_UPLOAD_DIRECTORY), POLL_OPTIONS)
      .toContainEqual(expect.stringMatching(/^pain001-/));

    const fileName = readdirSync(bank.SEPA_UPLOAD_DIRECTORY).find(name =>
      name.startsWith('pain001-'),
    );
    const paymentFile = readFileSync(
      join(bank.SEPA_UPLOAD_DIRECTORY, fileName),
    );
    validateSchema(paymentFile, 'pain.001.001.09');
    const [{ messageId }] = findOrders([paymentFile.toString()], id);
    writeFileSync(
      join(bank.SEPA_DOWNLOAD_DIRECTORY, 'status.xml'),
      buildStatusReport({ originalMessageId: messageId, code: 'ACSC' }),
    );
    await enqueueJob(database, fetchFilesJob, {});
    await expect
      .poll(() => fetchReceipt(holder, id), POLL_OPTIONS)
      .toMatchObject({ status: 'completed', amount: '-100.00' });

    await enqueueJob(database, reconcileRailsJob, {});
    await expect
      .poll(() => findLatestReconciliation(database), POLL_OPTIONS)
      .toMatchObject({
        ledgerDiscrepancyCount: 0,
        railLines: expect.arrayContaining([
          expect.objectContaining({
            rail: 'ERC20',
            railBalance: '108.000000',
            status: 'matched',
          }),
        ]),
      });
  },
);
