import { execFileSync } from 'node:child_process';
import { depositRoutes } from '@orilla/contract/deposits';
import { restoreRoutes } from '@orilla/contract/staff/restore';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { buildStatement } from '../../dev/bankMessages';
import { createSession } from '../../server/src/auth/createSession';
import { verifyLedger } from '../../server/src/ledger/verifyLedger';
import {
  fetchFilesJob,
  sendFilesJob,
} from '../../server/src/rails/sepa/exchangeFiles';
import { createSepaPayoutRail } from '../../server/src/rails/sepa/payouts/createSepaPayoutRail';
import { sepaBalanceRail } from '../../server/src/rails/sepa/sepaBalanceRail';
import { reconcileRails } from '../../server/src/reconciliation/reconcileRails';
import { detectRestore } from '../../server/src/restore/detectRestore';
import { isOutgoingPaused } from '../../server/src/restore/pause';
import { listItems } from '../../server/src/suspense/listItems';
import { createRequester } from '../server/createRequester';
import { createTestBank } from '../server/createTestBank';
import { createTestServer } from '../server/createTestServer';
import {
  fetchReceipt,
  fetchWallets,
  requestWithdrawal,
} from '../server/moneyRequests';
import { findOrders } from '../server/paymentFiles';
import { COLLECTION_ACCOUNT } from '../server/railFixtures';
import { requestAndApprove } from '../server/requestAndApprove';
import { resolveSuspenseItem } from '../server/resolveSuspenseItem';

let bank;
let server;
let holder;

async function exchangeBankFiles() {
  await server.runJobs({ includeDelayed: true });
  await server.runJob(sendFilesJob, {});
  await server.runJob(fetchFilesJob, {});
  await server.runJobs();
}

function publishStatement(date, closingBalance, entry) {
  const { iban } = COLLECTION_ACCOUNT;
  const entries = [{ ...entry, bankReference: date }];
  bank.publishFile(
    buildStatement({ id: date, iban, date, closingBalance, entries }),
  );
}

/** Sends a payout of 40 EUR, which the bank's statement of today completes. */
async function completePayout(id) {
  await exchangeBankFiles();
  const [{ endToEndId }] = findOrders(bank.receivedFiles, id);
  const today = server.clock.now().toISOString().slice(0, 10);
  publishStatement(today, '60.00', { amount: '-40.00', endToEndId });
  await exchangeBankFiles();
  expect((await fetchReceipt(holder, id)).status).toBe('completed');
}

function dumpDatabase() {
  return execFileSync('pg_dump', [
    '--format=custom',
    server.context.settings.DATABASE_URL,
  ]);
}

async function restoreDatabase(dump) {
  const { pool, settings } = server.context;
  await pool.query(
    'drop schema public, graphile_worker cascade; create schema public',
  );
  execFileSync(
    'pg_restore',
    ['--single-transaction', '--dbname', settings.DATABASE_URL],
    { input: dump },
  );
}

async function restartAndSignIn() {
  await detectRestore(server.context);
  const { token } = await createSession(server.context, {
    email: holder.email,
    isPinProved: true,
  });
  holder.request = createRequester(server.api, token);
}

async function reconcileAndResume({ afterMinutes = 30 } = {}) {
  await server.advanceTime({ minutes: afterMinutes });
  await reconcileRails(server.context);
  await requestAndApprove(server, restoreRoutes.requestResumption);
}

beforeEach(async () => {
  bank = createTestBank();
  server = await createTestServer({
    createRails: dependencies => ({
      collectionAccount: COLLECTION_ACCOUNT,
      bankServer: bank,
      payouts: { SEPA: createSepaPayoutRail(dependencies) },
      balances: { SEPA: sepaBalanceRail },
    }),
  });
  onTestFinished(server.close);
  holder = await server.createHolder({ kycStatus: 'approved' });
  const { reference } = await holder.request(
    depositRoutes.getDepositInstructions,
    {
      query: { currency: 'EUR' },
    },
  );
  publishStatement('2020-01-02', '100.00', {
    amount: '100.00',
    remittance: reference,
  });
  await exchangeBankFiles();
});

test('a restored dump is paused before any code has noticed the restore', async () => {
  expect(await isOutgoingPaused(server.context.database)).toBe(false);
  await restoreDatabase(dumpDatabase());
  expect(await isOutgoingPaused(server.context.database)).toBe(true);
});

test('a session in the dump does not survive the restore', async () => {
  await restoreDatabase(dumpDatabase());
  await detectRestore(server.context);
  await expect(fetchWallets(holder)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a statement from before the restore is not enough to resume', async () => {
  await restoreDatabase(dumpDatabase());
  await restartAndSignIn();
  await expect(reconcileAndResume()).rejects.toThrow('not reconciled');
});

test('a payout that completed after the dump is not made again', async () => {
  const { id } = await requestWithdrawal(holder, '40', 'EUR');
  const dump = dumpDatabase();
  await completePayout(id);

  await restoreDatabase(dump);
  expect(await verifyLedger(server.context.database)).toEqual([]);
  expect((await fetchReceipt(holder, id)).status).toBe('pending');
  await restartAndSignIn();
  await exchangeBankFiles();
  await expect(reconcileAndResume({ afterMinutes: 29 })).rejects.toThrow(
    'not reconciled',
  );
  await reconcileAndResume();
  await exchangeBankFiles();

  expect(findOrders(bank.receivedFiles, id)).toHaveLength(1);
  expect((await fetchWallets(holder)).EUR).toMatchObject({
    balance: '60.00',
    heldAmount: '0.00',
  });
  expect(await verifyLedger(server.context.database)).toEqual([]);
});

test('a payout that the dump lacks must be charged before resuming', async () => {
  const dump = dumpDatabase();
  await completePayout((await requestWithdrawal(holder, '40', 'EUR')).id);

  await restoreDatabase(dump);
  await restartAndSignIn();
  await exchangeBankFiles();
  await expect(reconcileAndResume()).rejects.toThrow('not reconciled');

  const { items } = await listItems(server.context, { limit: 1 });
  await resolveSuspenseItem(server, items[0].id, {
    action: 'assign',
    profileId: holder.profileId,
  });
  await reconcileAndResume();
  expect((await fetchWallets(holder)).EUR.balance).toBe('60.00');
  expect(await isOutgoingPaused(server.context.database)).toBe(false);
});
