import {
  rateHistoryRoutes,
  type RateHistoryQuery,
} from '@orilla/contract/rateHistory';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { setPrices } from '../rates/setPrices';

const server = await createTestServer();
afterAll(server.close);

const holder = await server.createHolder();
for (const ARS of ['1500', '1400', '1800', '1650']) {
  server.clock.advance({ days: 1 });
  await setPrices(server.context, { ARS, USDT: '1.1' });
}

function fetchHistory(query: Partial<RateHistoryQuery> = {}) {
  return holder.request(rateHistoryRoutes.getRateHistory, {
    query: { from: 'EUR', to: 'ARS', range: 'week', ...query },
  });
}

test('the history runs from the first recorded price to the current one', async () => {
  const { points, ...summary } = await fetchHistory();

  expect([...new Set(points.map(point => point.rate))]).toEqual([
    '1500',
    '1400',
    '1800',
    '1650',
  ]);
  expect(summary).toMatchObject({
    rate: '1650',
    lowestRate: '1400',
    highestRate: '1800',
    changePercent: '10.00',
  });
});

test('the more valuable currency is the base of a cross rate', async () => {
  expect(await fetchHistory({ from: 'ARS', to: 'USDT' })).toMatchObject({
    base: 'USDT',
    counter: 'ARS',
    rate: '1500',
  });
});

test('a currency that was never priced has no history', async () => {
  await expect(fetchHistory({ to: 'PEN' })).rejects.toMatchObject({
    code: 'rate_unavailable',
  });
});
