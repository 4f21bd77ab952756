import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { fundAllWallets, seedHolders } from '../../../bench/harness/seed';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fetchNoticeKinds } from '../../../test/server/fetchNotices';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { HOLDERS_PER_BATCH } from './announceRestriction';

const server = await createMoneyTestServer();
const { context } = server;

async function runRestriction(details) {
  const endRestriction = await restrictWallet(context, {
    profileId: null,
    currency: 'ARS',
    status: 'maintenance',
    ...details,
  });
  await server.runJobs();
  await endRestriction();
  await server.runJobs({ includeDelayed: true });
}

test.each([
  ['maintenance', ['maintenance_started', 'maintenance_ended']],
  ['frozen', ['wallet_frozen', 'wallet_unfrozen']],
])(
  'the status %s of one wallet is announced as %j',
  async (status, expectedKinds) => {
    const holder = await server.createHolder();
    await runRestriction({ profileId: holder.profileId, status });
    expect(await fetchNoticeKinds(holder)).toEqual(expectedKinds);
  },
);

test('a maintenance that ends before its start is not announced', async () => {
  const holder = await server.createHolder();
  await runRestriction({
    profileId: holder.profileId,
    startsAt: addHours(server.clock.now(), 1),
  });
  expect(await fetchNoticeKinds(holder)).toEqual([]);
});

test('a whole currency’s maintenance skips holders with no balance in it', async () => {
  const holder = await server.createHolder();
  await runRestriction({});
  expect(await fetchNoticeKinds(holder)).toEqual([]);
});

test('a whole currency’s maintenance reaches holders past the first batch', async () => {
  await seedHolders(context, HOLDERS_PER_BATCH);
  const lastHolder = await server.createHolder();
  await fundAllWallets(context, {
    EUR: '1',
    ARS: '1',
    PEN: '1',
    USDT: '1',
    USDC: '1',
  });
  await runRestriction({});

  expect(await fetchNoticeKinds(lastHolder)).toEqual([
    'maintenance_started',
    'maintenance_ended',
  ]);
});
