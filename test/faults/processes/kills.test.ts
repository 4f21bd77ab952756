import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { verifyLedger } from '../../../server/src/ledger/verifyLedger';
import { setPrices } from '../../../server/src/rates/setPrices';
import { createRouteServer } from '../../routes/createRouteServer';
import { buildServer } from '../../server/builtServer';
import { TEST_PRICES } from '../../server/railFixtures';
import { startDatabaseProxy } from '../../server/startDatabaseProxy';
import { createPayingHolder } from '../createPayingHolder';
import { createRandom } from '../createRandom';
import { OPTIONS } from '../options';
import { createEnvironment } from './createEnvironment';
import { startLoad } from './startLoad';
import { startPartner } from './startPartner';
import { RECOVERY_TIMEOUT, startProcessPair } from './startProcessPair';

const HOLDER_COUNT = 4;
const { seed, kills, cuts } = OPTIONS;

const random = createRandom(seed);
const server = await createRouteServer();
const { pool, database, settings } = server.context;
const proxy = await startDatabaseProxy(settings.DATABASE_URL);
const partner = await startPartner();
const environment = {
  ...(await createEnvironment(server)),
  ...partner.environment,
  DATABASE_URL: proxy.url,
  MARKET_PRICE_MAX_AGE_SECONDS: '86400',
};
afterAll(() => Promise.all([partner.stop(), proxy.stop(), server.close()]));

async function createHolders() {
  const card = { program: 'AR_VISA', fundingCurrency: 'ARS' } as const;
  const holders = [];
  while (holders.length < HOLDER_COUNT) {
    holders.push(await createPayingHolder(server, card));
  }
  return holders;
}

/** Kills API processes and workers side by side, and spreads the cuts evenly between the kills. */
async function injectFaults(pairs) {
  let killCount = 0;
  let cutCount = 0;

  async function cutUntil(targetCount: number) {
    while (cutCount < targetCount) {
      cutCount++;
      await sleep(random.drawInteger(1000, 3000));
      await proxy.cutConnections(random.drawInteger(0, 3000));
    }
  }

  async function killRepeatedly(pair) {
    while (killCount < kills) {
      await cutUntil(Math.floor((cuts * killCount++) / kills));
      await sleep(random.drawInteger(0, 1000));
      await pair.killAndRestart(random.drawInteger(0, 1));
    }
  }

  await Promise.all(pairs.map(killRepeatedly));
  // No restart follows the last cut, so every process has to recover from it by itself.
  await cutUntil(cuts);
}

async function getRecoveryState() {
  const { rows } = await pool.query(`
    select
      (select count(*) from transactions where status = 'pending')::int as "pendingCount",
      (select count(*) from graphile_worker.jobs where locked_at is not null)::int as "lockedJobCount",
      (select count(*) from worker_heartbeats where seen_at > now() - interval '6 seconds')::int as "workerCount"`);
  return rows[0];
}

async function listStoredTransactions() {
  const { rows } = await pool.query(`
    select concat_ws(' ', profile_id, round(amount, 2), currency) as line
    from transactions where status = 'completed'`);
  return rows.map(row => row.line).sort();
}

test(`${kills} kills and ${cuts} database cuts lose nothing and double nothing`, async () => {
  await buildServer();
  await setPrices(server.context, TEST_PRICES);
  const holders = await createHolders();
  const [apis, workers] = await Promise.all(
    ['api', 'worker'].map(PROCESS_ROLE =>
      startProcessPair({ ...environment, PROCESS_ROLE }),
    ),
  );
  const load = startLoad(random, apis.processes, holders);
  onTestFinished(load.stop);

  await injectFaults([apis, workers]);

  expect(await load.stop()).toEqual([]);
  await expect
    .poll(getRecoveryState, RECOVERY_TIMEOUT)
    .toEqual({ pendingCount: 0, lockedJobCount: 0, workerCount: 2 });
  for (const { apiHost } of apis.processes) {
    expect((await fetch(`http://${apiHost}/health`)).status).toBe(200);
  }
  await Promise.all([apis.stopGracefully(), workers.stopGracefully()]);

  const { transactions, payoutAmounts } = load.acknowledged;
  console.info(
    `${transactions.length} transactions, ${payoutAmounts.size} payouts`,
  );
  expect(transactions).not.toEqual([]);
  expect(await listStoredTransactions()).toEqual(transactions.sort());
  expect(partner.paidAmounts).toEqual(payoutAmounts);
  expect(await verifyLedger(database)).toEqual([]);
});
