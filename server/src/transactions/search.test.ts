import { transactionRoutes } from '@orilla/contract/transactions';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchReceipt,
  fetchTransactions,
  requestExchange,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { seedDeposits } from '../../../test/server/seedDeposits';
import { receiveDeposit } from '../../../test/server/statementRequests';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';

const NAME = 'Iñaki D’Ejemplo-Güemes';
const COMPANY = 'ENERGÍA del Sur S.A.';
const SHOP = "Pepe's";

const server = await createMoneyTestServer();
const holder = await server.createHolder();
for (const deposit of [
  { counterparty: NAME, amount: '1500.50' },
  { counterparty: COMPANY, amount: '15', externalRef: 'INV-2027/0042' },
  { counterparty: SHOP, amount: '150' },
]) {
  await receiveDeposit(server, holder, deposit);
}

test.each([
  ['energia', [COMPANY]],
  ['SÚR ener', [COMPANY]],
  ['inaki guemes', [NAME]],
  ["d'ejemplo", [NAME]],
  ['pepes', [SHOP]],
  ['inv-2027/0042', [COMPANY]],
  ['1.500,50', [NAME]],
  ['−€1,500.5', [NAME]],
  ['1500', [NAME]],
  ['15', [COMPANY]],
  ['inaki sur', []],
  ['%', []],
  ["' | ! \\ :*", []],
])('%j finds %j', async (q, expected) => {
  const items = await fetchTransactions(holder, { q });

  expect(items.map(item => item.counterparty)).toEqual(expected);
});

test('a reference finds its transaction for its holder only', async () => {
  const [transaction] = await fetchTransactions(holder);
  const q = transaction!.reference.toLowerCase();

  expect(await fetchTransactions(holder, { q })).toEqual([transaction]);
  expect(await fetchTransactions(await server.createHolder(), { q })).toEqual(
    [],
  );
});

test('filters narrow a search', async () => {
  expect(
    await fetchTransactions(holder, { q: 'sur', currency: 'EUR' }),
  ).toHaveLength(1);
  expect(
    await fetchTransactions(holder, { q: 'sur', currency: 'ARS' }),
  ).toEqual([]);
});

test('an exchange is found by its amount and by its reference', async () => {
  const exchanger = await server.createHolder({ balances: { EUR: '100' } });
  const { creditTransactionId: id } = await requestExchange(exchanger, {
    from: 'EUR',
    to: 'USDT',
    fromAmount: '50',
  });
  const { reference } = await fetchReceipt(exchanger, id);

  for (const q of ['54 USDT', reference]) {
    expect(await fetchTransactions(exchanger, { q })).toMatchObject([{ id }]);
  }
});

test('results are paged, newest first', async () => {
  const searcher = await server.createHolder();
  await seedDeposits(server.context, searcher.profileId, 5);
  const fetchPage = (cursor?: string) =>
    searcher.request(transactionRoutes.listTransactions, {
      query: { q: 'munoz', limit: 3, cursor },
    });

  const firstPage = await fetchPage();
  const lastPage = await fetchPage(firstPage.nextCursor!);

  expect([...firstPage.items, ...lastPage.items]).toEqual(
    await fetchTransactions(searcher),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test('pages that end within a period neither skip nor repeat a match', async () => {
  const searcher = await server.createHolder();
  await seedDeposits(server.context, searcher.profileId, 500);
  const items = [];
  let cursor;

  while (items.length < 70) {
    const page = await searcher.request(transactionRoutes.listTransactions, {
      query: { q: 'munoz', limit: 7, cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  }

  expect(items).toEqual(await fetchTransactions(searcher, { limit: 70 }));
});

test('a status filter follows a change of status', async () => {
  const payer = await server.createHolder({ balances: { EUR: '100' } });
  const { id } = await requestWithdrawal(payer, '20', 'EUR');

  await settleOutgoingPayment(server.context, id, { status: 'completed' });

  const search = status => fetchTransactions(payer, { q: 'marta', status });
  expect(await search('pending')).toEqual([]);
  expect(await search('completed')).toMatchObject([{ id }]);
});
