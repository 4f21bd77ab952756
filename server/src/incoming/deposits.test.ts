import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchTransactions,
  fetchWallets,
  requestExchange,
} from '../../../test/server/moneyRequests';
import { restrictWallet } from '../../../test/server/restrictWallet';
import {
  completeDeposit,
  dropDeposit,
  recallDeposit,
  recordDeposit,
} from './deposits';
import { postQueuedDepositsJob } from './postQueuedDeposits';

const server = await createMoneyTestServer();
const { context } = server;

const REPORTS = {
  record: recordDeposit,
  complete: completeDeposit,
  drop: dropDeposit,
  recall: recallDeposit,
};

async function createDeposit() {
  const holder = await server.createHolder();
  const deposit = {
    rail: 'SEPA',
    key: crypto.randomUUID(),
    profileId: holder.profileId,
    currency: 'EUR',
    amount: '25',
  };
  return { holder, deposit };
}

function restrictDepositWallet(
  { profileId, currency },
  status = 'maintenance',
) {
  return restrictWallet(context, { profileId, currency, status });
}

async function fetchEuroBalance(holder) {
  return (await fetchWallets(holder)).EUR.balance;
}

test.each([
  ['record record', ['pending'], '0.00'],
  ['record complete complete', ['completed'], '25.00'],
  ['complete record', ['completed'], '25.00'],
  ['record drop', ['failed'], '0.00'],
  ['record drop record', ['pending'], '0.00'],
  ['record drop complete', ['completed'], '25.00'],
  ['complete drop', ['completed'], '25.00'],
  ['complete recall recall complete', ['reversed'], '0.00'],
  ['record recall complete', ['reversed'], '0.00'],
  ['recall complete', [], '0.00'],
  ['drop', [], '0.00'],
])('the reports "%s" end as %j', async (reports, statuses, balance) => {
  const { holder, deposit } = await createDeposit();

  for (const report of reports.split(' ')) {
    await REPORTS[report](context, deposit);
  }

  expect((await fetchTransactions(holder)).map(({ status }) => status)).toEqual(
    statuses,
  );
  expect(await fetchEuroBalance(holder)).toBe(balance);
});

test('fifty concurrent reports credit once', async () => {
  const { holder, deposit } = await createDeposit();

  const changes = await Promise.all(
    Array.from({ length: 50 }, () => completeDeposit(context, deposit)),
  );

  expect(changes.filter(Boolean)).toHaveLength(1);
  expect(await fetchEuroBalance(holder)).toBe('25.00');
});

test('the same key on another rail is another deposit', async () => {
  const { holder, deposit } = await createDeposit();
  await completeDeposit(context, deposit);
  await completeDeposit(context, { ...deposit, rail: 'other' });
  expect(await fetchEuroBalance(holder)).toBe('50.00');
});

test("refuses a key that credited another holder's wallet", async () => {
  const { deposit } = await createDeposit();
  const { profileId } = await server.createHolder();
  await completeDeposit(context, deposit);
  await expect(
    completeDeposit(context, { ...deposit, profileId }),
  ).rejects.toThrow('belongs to another wallet');
});

test.each(['0', '-5', '1.001', 'NaN'])(
  'refuses the amount %s',
  async amount => {
    const { holder, deposit } = await createDeposit();
    await expect(
      completeDeposit(context, { ...deposit, amount }),
    ).rejects.toThrow();
    expect(await fetchTransactions(holder)).toEqual([]);
  },
);

test('a recall takes a wallet below zero', async () => {
  const { holder, deposit } = await createDeposit();
  await completeDeposit(context, deposit);
  await requestExchange(holder, { from: 'EUR', to: 'PEN', fromAmount: '10' });

  await recallDeposit(context, deposit);

  expect(await fetchEuroBalance(holder)).toBe('-10.00');
});

test('a deposit stays queued during maintenance', async () => {
  const { holder, deposit } = await createDeposit();
  await restrictDepositWallet(deposit);

  await completeDeposit(context, deposit);
  await dropDeposit(context, deposit);
  await server.runJob(postQueuedDepositsJob, {});

  expect(await fetchTransactions(holder)).toMatchObject([
    { status: 'pending', queued: true },
  ]);
  expect(await fetchEuroBalance(holder)).toBe('0.00');
});

test('ending maintenance posts a queued deposit', async () => {
  const { holder, deposit } = await createDeposit();
  const endMaintenance = await restrictDepositWallet({
    ...deposit,
    profileId: null,
  });
  await completeDeposit(context, deposit);

  await endMaintenance();
  await server.runJobs();

  expect(await fetchTransactions(holder)).toMatchObject([
    { status: 'completed', queued: false },
  ]);
});

test('two workers and a repeated report post a queued deposit once', async () => {
  const { holder, deposit } = await createDeposit();
  const endMaintenance = await restrictDepositWallet(deposit);
  await completeDeposit(context, deposit);
  await endMaintenance();

  await Promise.all([
    server.runJob(postQueuedDepositsJob, {}),
    server.runJob(postQueuedDepositsJob, {}),
    completeDeposit(context, deposit),
  ]);

  expect(await fetchEuroBalance(holder)).toBe('25.00');
});

test('a freeze keeps a deposit queued after maintenance ends', async () => {
  const { holder, deposit } = await createDeposit();
  const endMaintenance = await restrictDepositWallet(deposit);
  await restrictDepositWallet(deposit, 'frozen');
  await completeDeposit(context, deposit);

  await endMaintenance();
  await server.runJobs();

  expect(await fetchEuroBalance(holder)).toBe('0.00');
});

test('a deposit recalled while queued never posts', async () => {
  const { holder, deposit } = await createDeposit();
  const endMaintenance = await restrictDepositWallet(deposit);
  await completeDeposit(context, deposit);
  await recallDeposit(context, deposit);

  await endMaintenance();
  await server.runJobs();

  expect(await fetchEuroBalance(holder)).toBe('0.00');
});
