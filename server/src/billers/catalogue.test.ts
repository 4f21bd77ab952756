import { billerRoutes } from '@orilla/contract/billers';
import { billRoutes } from '@orilla/contract/bills';
import { expect, test } from 'vitest';
import { createBillTestServer } from '../../../test/server/createBillTestServer';
import { TEST_BILLERS } from '../../../test/server/railFixtures';
import { syncCatalogueJob } from './syncCatalogue';

const server = await createBillTestServer();
const [ELECTRICITY, GAS] = TEST_BILLERS;

async function searchBillers(query = {}, holderOptions = {}) {
  const holder = await server.createHolder(holderOptions);
  return holder.request(billerRoutes.searchBillers, {
    query: { country: 'AR', ...query },
  });
}

function buildPage(items, nextCursor = null, totalCount = items.length) {
  return { items, nextCursor, totalCount };
}

function syncPages(pages) {
  for (const page of pages) {
    server.billRail.listBillers.mockImplementationOnce(() =>
      page instanceof Error ? Promise.reject(page) : Promise.resolve(page),
    );
  }
  server.clock.advance({ hours: 12 });
  return server.runJob(syncCatalogueJob, {});
}

test('a sync stores every page in the order of the partner', async () => {
  await syncPages([
    buildPage([GAS], 'next', 2),
    buildPage([ELECTRICITY], null, 2),
  ]);
  const { items } = await searchBillers();
  expect(items.map(({ name }) => name)).toEqual([GAS.name, ELECTRICITY.name]);
});

test('a renamed biller keeps its id', async () => {
  const [{ id }] = (await searchBillers()).items;
  await syncPages([buildPage([{ ...ELECTRICITY, name: 'Luz Nueva' }])]);
  expect((await searchBillers({ q: 'nueva' })).items).toMatchObject([{ id }]);
});

test('a delisted biller takes no enquiry', async () => {
  const [{ id }] = (await searchBillers()).items;
  await syncPages([buildPage([GAS])]);
  const holder = await server.createHolder();
  await expect(
    holder.request(billRoutes.enquireBill, {
      body: { billerId: id, customerRef: '1234567890' },
    }),
  ).rejects.toMatchObject({ code: 'biller_delisted' });
});

test.each([
  [
    'a page fails',
    [buildPage([GAS], 'next', 2), new Error('timeout')],
    'timeout',
  ],
  ['the pages end early', [buildPage([GAS], null, 2)], '1 of 2'],
  [
    'the cursors form a cycle',
    [buildPage([GAS], 'next', 2), buildPage([GAS], 'next', 2)],
    '1 of 2',
  ],
  ['it is empty', [buildPage([])], 'no billers'],
])('the last catalogue stays if %s', async (_name, pages, expectedMessage) => {
  const expected = await searchBillers();
  await expect(syncPages(pages)).rejects.toThrow(expectedMessage);
  expect(await searchBillers()).toEqual(expected);
});

test('a fresh catalogue is not fetched again', async () => {
  await server.runJob(syncCatalogueJob, {});
  expect(server.billRail.listBillers).not.toHaveBeenCalled();
});

test('the next page of a search continues where the first ended', async () => {
  const firstPage = await searchBillers({ limit: 5 });
  const secondPage = await searchBillers({ cursor: firstPage.nextCursor });
  const { items } = await searchBillers();
  expect([...firstPage.items, ...secondPage.items]).toEqual(items);
});

test('a holder from another country cannot search', async () => {
  await expect(searchBillers({}, { homeCountry: 'CO' })).rejects.toMatchObject({
    code: 'home_country_unsupported',
  });
});
