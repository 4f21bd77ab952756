import { walletRoutes } from '@orilla/contract/wallets';
import { addHours } from 'date-fns/addHours';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fetchWallets } from '../../../test/server/moneyRequests';
import { openLiveSocket } from '../../../test/server/openLiveSocket';
import { restrictWallet } from '../../../test/server/restrictWallet';

const server = await createMoneyTestServer();
const { context, clock } = server;

const BALANCES = { EUR: '10', ARS: '30000', USDT: '54' };

function listWallets(holder) {
  return holder.request(walletRoutes.listWallets);
}

test('a new holder has five empty wallets', async () => {
  const { items, totalValue } = await listWallets(await server.createHolder());
  expect(items.map(wallet => `${wallet.balance} ${wallet.currency}`)).toEqual([
    '0.00 EUR',
    '0.00 ARS',
    '0.00 PEN',
    '0.000000 USDT',
    '0.000000 USDC',
  ]);
  expect(totalValue).toBe('0.00');
});

test('concurrent requests each get their own wallets', async () => {
  const amounts = ['1.00', '2.00', '3.00'];
  const holders = await Promise.all(
    amounts.map(EUR => server.createHolder({ balances: { EUR } })),
  );
  const lists = await Promise.all(holders.map(listWallets));
  expect(lists.map(list => list.totalValue)).toEqual(amounts);
});

describe('the total', () => {
  test('is in the display currency', async () => {
    const holder = await server.createHolder({ balances: BALANCES });
    await context.database
      .updateTable('profiles')
      .set({ displayCurrency: 'PEN' })
      .where('id', '=', holder.profileId)
      .execute();
    expect(await listWallets(holder)).toMatchObject({
      displayCurrency: 'PEN',
      totalValue: '320.00',
    });
  });

  test('uses the last known price, however old', async () => {
    const holder = await server.createHolder({ balances: BALANCES });
    clock.advance({ days: 10 });
    expect((await listWallets(holder)).totalValue).toBe('80.00');
  });

  test('is null if a funded wallet has never had a price', async () => {
    const holder = await server.createHolder({ balances: BALANCES });
    await context.database
      .deleteFrom('prices')
      .where('currency', '=', 'ARS')
      .execute();
    expect((await listWallets(holder)).totalValue).toBeNull();
  });
});

describe('a restriction', () => {
  function restrictPesos(profileId, details = {}) {
    return restrictWallet(context, {
      profileId,
      currency: 'ARS',
      status: 'maintenance',
      ...details,
    });
  }

  test("keeps the balance visible and explains itself in the holder's language", async () => {
    const holder = await server.createHolder({
      balances: BALANCES,
      locale: 'es',
    });
    const expectedEndAt = addHours(clock.now(), 2);

    await restrictPesos(holder.profileId, { expectedEndAt });

    expect(await fetchWallets(holder)).toMatchObject({
      EUR: { status: 'active' },
      ARS: {
        balance: '30000.00',
        status: 'maintenance',
        statusMessage: 'Volvemos pronto',
        statusStartedAt: clock.now().toISOString(),
        maintenanceEndsAt: expectedEndAt.toISOString(),
      },
    });
  });

  test('takes effect at its start time', async () => {
    const holder = await server.createHolder();
    await restrictPesos(holder.profileId, {
      startsAt: addHours(clock.now(), 1),
    });
    expect((await fetchWallets(holder)).ARS.status).toBe('active');

    clock.advance({ hours: 1 });

    expect((await fetchWallets(holder)).ARS.status).toBe('maintenance');
  });

  test('shows a freeze before a later maintenance', async () => {
    const holder = await server.createHolder();
    await restrictPesos(holder.profileId, { status: 'frozen' });
    clock.advance({ hours: 1 });
    await restrictPesos(holder.profileId);
    expect((await fetchWallets(holder)).ARS.status).toBe('frozen');
  });

  test.each([
    ['one wallet', holder => holder.profileId],
    ['a whole currency', () => null],
  ])('on %s reaches open sockets', async (_scope, getProfileId) => {
    const holder = await server.createHolder();
    const socket = await openLiveSocket(server.api, holder.token);

    onTestFinished(await restrictPesos(getProfileId(holder)));
    await server.runJobs();

    expect(await socket.waitForEvents(2)).toContainEqual({
      type: 'changed',
      paths: ['/wallets'],
    });
  });
});
