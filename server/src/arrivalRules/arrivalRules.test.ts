import { randomUUID } from 'node:crypto';
import { arrivalRuleRoutes } from '@orilla/contract/arrivalRules';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchNoticeKinds,
  fetchNotices,
} from '../../../test/server/fetchNotices';
import { fetchWallets } from '../../../test/server/moneyRequests';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { completeDeposit } from '../incoming/deposits';

const server = await createMoneyTestServer();
const { context } = server;
const params = { currency: 'USDT' } as const;

async function createHolderWithRule(percent = 100, targetCurrency = 'EUR') {
  const holder = await server.createHolder();
  await holder.request(arrivalRuleRoutes.setArrivalRule, {
    params,
    body: { targetCurrency, percent },
  });
  return holder;
}

function depositUsdt({ profileId }, amount, key = randomUUID()) {
  return completeDeposit(context, {
    rail: 'TRC20',
    key,
    profileId,
    currency: 'USDT',
    amount,
  });
}

async function fetchBalances(holder) {
  const { USDT, EUR } = await fetchWallets(holder);
  return { USDT: USDT.balance, EUR: EUR.balance };
}

async function expectNotConverted(holder, amount, reason) {
  expect(await fetchBalances(holder)).toEqual({ USDT: amount, EUR: '0.00' });
  expect((await fetchNotices(holder)).at(-1)).toMatchObject({
    kind: 'arrival_not_converted',
    params: { reason },
  });
}

test.each([
  [100, { USDT: '0.000000', EUR: '100.00' }],
  [25, { USDT: '81.000000', EUR: '25.00' }],
])('a rule converts %i percent of a deposit', async (percent, expected) => {
  const holder = await createHolderWithRule(percent);

  await depositUsdt(holder, '108');

  expect(await fetchBalances(holder)).toEqual(expected);
  expect(await fetchNoticeKinds(holder)).toEqual([
    'money_received',
    'arrival_converted',
  ]);
});

test('a deposit reported twice at once is converted once', async () => {
  const holder = await createHolderWithRule(50);
  const key = randomUUID();

  await Promise.all([
    depositUsdt(holder, '108', key),
    depositUsdt(holder, '108', key),
  ]);

  expect(await fetchBalances(holder)).toEqual({
    USDT: '54.000000',
    EUR: '50.00',
  });
});

test('a stale price keeps the deposit and tells the holder', async () => {
  server.clock.advance({
    seconds: context.settings.MARKET_PRICE_MAX_AGE_SECONDS + 1,
  });
  const holder = await createHolderWithRule();

  await depositUsdt(holder, '108');

  await expectNotConverted(holder, '108.000000', 'rate_unavailable');
});

test('maintenance of the target wallet keeps the deposit and tells the holder', async () => {
  const holder = await createHolderWithRule();
  await restrictWallet(context, {
    profileId: holder.profileId,
    currency: 'EUR',
    status: 'maintenance',
  });

  await depositUsdt(holder, '108');

  await expectNotConverted(holder, '108.000000', 'wallet_maintenance');
});

test('the daily exchange limit keeps the deposit and tells the holder', async () => {
  const holder = await createHolderWithRule();

  await depositUsdt(holder, '900000000');

  await expectNotConverted(
    holder,
    '900000000.000000',
    'exchange_limit_exceeded',
  );
});

test('a queued deposit is converted when it posts', async () => {
  const holder = await createHolderWithRule();
  const endMaintenance = await restrictWallet(context, {
    profileId: holder.profileId,
    currency: 'USDT',
    status: 'maintenance',
  });
  await depositUsdt(holder, '108');

  await endMaintenance();
  await server.runJobs();

  expect(await fetchBalances(holder)).toEqual({
    USDT: '0.000000',
    EUR: '100.00',
  });
});

test('a share that rounds to zero is kept without a warning', async () => {
  const holder = await createHolderWithRule(25);

  await depositUsdt(holder, '0.000001');

  expect(await fetchNoticeKinds(holder)).toEqual(['money_received']);
});

test("deleting a rule affects only its holder's deposits", async () => {
  const holder = await createHolderWithRule();
  const otherHolder = await createHolderWithRule();

  await holder.request(arrivalRuleRoutes.deleteArrivalRule, { params });
  await depositUsdt(holder, '108');
  await depositUsdt(otherHolder, '108');

  expect((await fetchBalances(holder)).EUR).toBe('0.00');
  expect((await fetchBalances(otherHolder)).EUR).toBe('100.00');
});

test('a rule cannot convert a currency to itself', async () => {
  await expect(createHolderWithRule(100, 'USDT')).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
