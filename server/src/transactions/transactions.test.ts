import { transactionRoutes } from '@orilla/contract/transactions';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchReceipt,
  fetchTransactions,
  requestExchange,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { TEST_PRICES } from '../../../test/server/railFixtures';
import { setPrices } from '../rates/setPrices';
import { toReference } from './reference';

const server = await createMoneyTestServer();
await setPrices(server.context, TEST_PRICES);
const holder = await server.createHolder({
  balances: { EUR: '100', ARS: '9000' },
});
await requestExchange(holder, { from: 'EUR', to: 'ARS', fromAmount: '1' });
const withdrawal = await requestWithdrawal(holder, '30', 'EUR');
await requestExchange(holder, { from: 'ARS', to: 'EUR', fromAmount: '3000' });
const otherHolder = await server.createHolder();

async function listAmountsInPagesOfTwo(filter) {
  const amounts = [];
  let cursor;
  do {
    const page = await holder.request(transactionRoutes.listTransactions, {
      query: { ...filter, cursor, limit: 2 },
    });
    amounts.push(...page.items.map(item => item.amount));
    cursor = page.nextCursor;
  } while (cursor);
  return amounts.join(' ');
}

test.each([
  [{}, '2.00 -3000.00 -30.00 1500.00 -1.00 9000.00 100.00'],
  [{ currency: 'EUR' }, '2.00 -30.00 -1.00 100.00'],
  [{ type: 'deposit' }, '9000.00 100.00'],
  [{ status: 'pending' }, '-30.00'],
  [{ currency: 'EUR', status: 'completed' }, '2.00 -1.00 100.00'],
  [{ currency: 'ARS', type: 'exchange_in', status: 'completed' }, '1500.00'],
  [{ currency: 'PEN' }, ''],
])('pages through %j, newest first', async (filter, amounts) => {
  expect(await listAmountsInPagesOfTwo(filter)).toBe(amounts);
});

test.each([
  { cursor: 'malformed' },
  { cursor: 'malformed', type: 'deposit' },
  { currency: 'GBP' },
  { limit: 201 },
])('refuses the query %j', async query => {
  await expect(fetchTransactions(holder, query)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test.each([{}, { currency: 'EUR' }])(
  "%j lists none of another holder's transactions",
  async filter => {
    expect(await fetchTransactions(otherHolder, filter)).toEqual([]);
  },
);

test("another holder's receipt is not found", async () => {
  await expect(fetchReceipt(otherHolder, withdrawal.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test.each([
  ['0000000001', '0000-0001'],
  ['ffffffffff', 'ZZZZ-ZZZZ'],
])('an id that ends in %s has the reference %s', (suffix, reference) => {
  expect(toReference(`01900000-0000-7000-8000-00${suffix}`)).toBe(reference);
});
