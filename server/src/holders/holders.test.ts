import { randomUUID } from 'node:crypto';
import { holderRoutes as routes } from '@orilla/contract/staff/holders';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchTransactions,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';

const server = await createMoneyTestServer();
const agent = await server.createStaff();
const holder = await server.createHolder({
  fullName: 'Iñaki D’Ejemplo-Güemes',
  email: 'inaki.d@example.com',
  phone: '+5491123456789',
  balances: { ARS: '100' },
});
const [deposit] = await fetchTransactions(holder);
await server.createHolder({ fullName: 'Inés Muestra' });

function searchHolders(q, pageQuery = {}) {
  return agent.request(routes.searchHolders, { query: { q, ...pageQuery } });
}

test.each([
  'inaki',
  'IÑAKI',
  'guem iña',
  'guemes i',
  'guemes gue',
  "d'ejemplo",
  'Iñaki D. Güemes',
  ' Inaki.D@Example.com\t',
  'inaki.d',
  '+54 9 11 2345-6789',
  '+54 11 2345-6789',
  '011 15-2345-6789',
  '2345 6789',
])('the search %j finds the holder once', async text => {
  expect((await searchHolders(text)).items).toMatchObject([
    { id: holder.profileId },
  ]);
});

test.each(['inaki muestra', '%', '_', "'; --", '\\', '😀'])(
  'the search %j finds nobody',
  async text => {
    expect((await searchHolders(text)).items).toEqual([]);
  },
);

test('a profile id finds its holder', async () => {
  expect(
    (await searchHolders(holder.profileId.toUpperCase())).items,
  ).toMatchObject([{ id: holder.profileId }]);
});

test.each([
  ['id', deposit.id],
  ['reference', deposit.reference],
  [
    'dictated reference',
    deposit.reference.toLowerCase().replace('-', ' ').replaceAll('0', 'o'),
  ],
])("a transaction's %s finds its holder", async (_name, text) => {
  expect((await searchHolders(text)).items).toMatchObject([
    { id: holder.profileId, transactionId: deposit.id },
  ]);
});

test('pages list a holder once although two of their names match', async () => {
  const names = ['Marco Marzo', 'María Martín', 'Marta Prueba'];
  for (const fullName of names) {
    await server.createHolder({ fullName });
  }
  const firstPage = await searchHolders('mar', { limit: 2 });
  const secondPage = await searchHolders('mar', {
    cursor: firstPage.nextCursor,
  });
  expect(
    [...firstPage.items, ...secondPage.items].map(item => item.fullName),
  ).toEqual(names);
});

test('an empty search lists the newest holder first', async () => {
  const { profileId } = await server.createHolder();
  expect((await searchHolders(' ')).items[0].id).toBe(profileId);
});

test("staff see a holder's balances", async () => {
  const { wallets } = await agent.request(routes.getHolder, {
    params: { id: holder.profileId },
  });
  expect(wallets).toContainEqual(
    expect.objectContaining({ currency: 'ARS', balance: '100.00' }),
  );
});

test("staff see a holder's transactions", async () => {
  const { items } = await agent.request(routes.listTransactions, {
    query: { profileId: holder.profileId },
  });
  expect(items).toEqual([deposit]);
});

test("a payout's receipt names its beneficiary", async () => {
  const payer = await server.createHolder({ balances: { EUR: '50' } });
  const { id } = await requestWithdrawal(payer, '20', 'EUR');
  expect(
    await agent.request(routes.getReceipt, { params: { id } }),
  ).toMatchObject({ amount: '-20.00', beneficiary: { name: 'Marta Ejemplo' } });
});

test.each([routes.getHolder, routes.getReceipt])(
  '$path refuses an unknown id',
  async route => {
    await expect(
      agent.request(route, { params: { id: randomUUID() } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  },
);
