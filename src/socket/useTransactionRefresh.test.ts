import { transactionRoutes } from '@orilla/contract/transactions';
import { act } from '@testing-library/react-native';
import { advanceTime } from '../../test/app/actions';
import { createFakeApiClient } from '../../test/app/createFakeApiClient';
import { createFakeLiveSocket } from '../../test/app/createFakeLiveSocket';
import { buildReceipt, buildTransaction } from '../../test/app/fixtures';
import { renderHookWithProviders } from '../../test/app/renderWithProviders';
import { useTransactions } from '../hooks/activity/useTransactions';
import { NetworkError } from '../services/ApiClient';
import { useLiveUpdates } from './useLiveUpdates';

const { listTransactions, getReceipt } = transactionRoutes;
const PAGE_SIZE = 2;
const PAGE_LATENCY_MS = 100;
const HISTORY_LENGTH = 50;

/** Higher numbers are newer. */
function buildNumberedTransaction(number, overrides = {}) {
  const id = `00000000-0000-7000-8000-${String(number).padStart(12, '0')}`;
  return buildTransaction({ id, counterparty: 'Acme', ...overrides });
}

/** Loads `pageCount` pages of the transactions numbered 100, 98, 96 and so on. */
async function loadList(pageCount, filter = {}) {
  let history = Array.from({ length: HISTORY_LENGTH }, (_, index) =>
    buildNumberedTransaction(100 - 2 * index),
  );
  const api = createFakeApiClient();
  api.setResponse(getReceipt, ({ params }) =>
    buildReceipt(history.find(({ id }) => id === params.id)),
  );
  api.setResponse(listTransactions, async ({ query: { cursor, q } }) => {
    const items = history
      .filter(({ id }) => !cursor || id < cursor)
      .filter(({ counterparty }) => !q || counterparty === q)
      .slice(0, PAGE_SIZE);
    await new Promise(resolve => setTimeout(resolve, PAGE_LATENCY_MS));
    return { items, nextCursor: items.at(-1).id };
  });

  const liveSocket = createFakeLiveSocket();
  const { result } = await renderHookWithProviders(
    () => {
      useLiveUpdates(liveSocket.connect);
      const { data, fetchNextPage } = useTransactions(filter);
      return { data, fetchNextPage };
    },
    { api },
  );
  const waitForResponses = () => advanceTime(PAGE_LATENCY_MS * HISTORY_LENGTH);
  const requestNextPage = () =>
    act(async () => {
      void result.current.fetchNextPage();
    });

  await waitForResponses();
  for (let loadedCount = 1; loadedCount < pageCount; loadedCount++) {
    await requestNextPage();
    await waitForResponses();
  }

  return {
    api,
    requestNextPage,
    getRows: () => result.current.data,
    getNumbers: () =>
      result.current.data.map(({ id }) => Number(id.slice(-12))),
    async publishTransaction(transaction, eventTransaction = transaction) {
      history = [
        transaction,
        ...history.filter(({ id }) => id !== transaction.id),
      ];
      history.sort((first, second) => second.id.localeCompare(first.id));
      await liveSocket.emitEvent({
        type: 'transaction',
        transaction: eventTransaction,
      });
      await waitForResponses();
    },
  };
}

test.each([1, 2, 20])(
  'an event costs one request with %i pages loaded',
  async pageCount => {
    const { api, publishTransaction } = await loadList(pageCount);

    await publishTransaction(buildNumberedTransaction(101));

    expect([
      ...api.getRequests(listTransactions),
      ...api.getRequests(getReceipt),
    ]).toHaveLength(pageCount + 1);
  },
);

test.each([
  [101, [101, 100, 98, 96, 94]],
  [97, [100, 98, 97, 96, 94]],
  [95, [100, 98, 96, 95, 94]],
  [93, [100, 98, 96, 94]],
])('after transaction %i the rows are %j', async (number, expected) => {
  const list = await loadList(2);

  await list.publishTransaction(buildNumberedTransaction(number));

  expect(list.getNumbers()).toEqual(expected);
});

test("a row takes the server's status, not that of a late event", async () => {
  const list = await loadList(2);

  await list.publishTransaction(
    buildNumberedTransaction(94, { status: 'reversed' }),
    buildNumberedTransaction(94, { status: 'pending' }),
  );

  expect(list.getRows()[3].status).toBe('reversed');
});

test('a row that no longer matches the filter is removed', async () => {
  const list = await loadList(2, { status: 'completed' });

  await list.publishTransaction(
    buildNumberedTransaction(96, { status: 'reversed' }),
  );

  expect(list.getNumbers()).toEqual([100, 98, 94]);
});

test('a search gains only the transactions that match it', async () => {
  const list = await loadList(2, { q: 'Acme' });

  await list.publishTransaction(buildNumberedTransaction(101));
  await list.publishTransaction(
    buildNumberedTransaction(102, { counterparty: 'Other' }),
  );

  expect(list.getNumbers()).toEqual([101, 100, 98, 96, 94]);
});

test('a transaction that arrives while a page is loading is kept', async () => {
  const list = await loadList(2);
  await list.requestNextPage();

  await list.publishTransaction(buildNumberedTransaction(101));

  expect(list.getNumbers()).toEqual([101, 100, 98, 96, 94, 92, 90]);
});

test('the list is refetched if the transaction cannot be read', async () => {
  const list = await loadList(2);
  list.api.failNext(getReceipt, new NetworkError('The request timed out'));

  await list.publishTransaction(buildNumberedTransaction(101));

  expect(list.getNumbers()).toEqual([101, 100, 98, 96]);
});
