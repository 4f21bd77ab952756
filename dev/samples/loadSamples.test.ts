import { isShortfall } from '@orilla/contract/staff/reconciliation';
import { subDays } from 'date-fns/subDays';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { verifyLedger } from '../../server/src/ledger/verifyLedger';
import { findLatestReconciliation } from '../../server/src/reconciliation/listReconciliations';
import { createTestServer } from '../../test/server/createTestServer';
import { loadSamples } from './loadSamples';

const server = await createTestServer();
const { database, settings } = server.context;
beforeAll(() => loadSamples(settings.DATABASE_URL), 300_000);
afterAll(server.close);

function listTransactions() {
  return database
    .selectFrom('transactions')
    .selectAll()
    .orderBy('id')
    .execute();
}

test('leaves the ledger consistent', async () => {
  expect(await verifyLedger(database)).toEqual([]);
});

test('ends with books that match the sandbox and cover every holder', async () => {
  const { railLines, coverage } = await findLatestReconciliation(database);
  expect(railLines.filter(line => line.status !== 'matched')).toEqual([]);
  expect(coverage.filter(isShortfall)).toEqual([]);
});

test('backdates the history by three months', async () => {
  const [oldestTransaction] = await listTransactions();
  expect(oldestTransaction.createdAt.getTime()).toBeLessThan(
    subDays(new Date(), 90).getTime(),
  );
});

test('loads nothing the second time', async () => {
  const transactions = await listTransactions();
  await loadSamples(settings.DATABASE_URL);
  expect(await listTransactions()).toEqual(transactions);
});
