import { subMinutes } from 'date-fns/subMinutes';
import Fastify from 'fastify';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createMoneyTestServer } from '../../../../test/server/createMoneyTestServer';
import { requestQuote } from '../../../../test/server/moneyRequests';
import { createJsonPriceFeed } from './createJsonPriceFeed';
import { refreshMarketPricesJob } from './refreshMarketPrices';
import { selectMarketPrice } from './selectMarketPrice';
import { priceFeedsSchema } from './settings';

const getResponse = vi.fn();
const feedServer = Fastify({ forceCloseConnections: true });
feedServer.get('/:index', async ({ params }) =>
  getResponse(Number(params.index)),
);
const url = await feedServer.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => feedServer.close());

const FEED = {
  currency: 'USDT',
  url: `${url}/0`,
  unit: 'units_per_euro',
  pricePointer: '/price',
};
const server = await createMoneyTestServer({
  rails: {
    priceFeeds: [0, 1, 2].map(index =>
      createJsonPriceFeed({
        ...FEED,
        url: `${url}/${index}`,
        timePointer: '/time',
      }),
    ),
  },
});

describe('a JSON feed', () => {
  function fetchPrice(response, changes = {}) {
    getResponse.mockReturnValue(response);
    return createJsonPriceFeed({ ...FEED, ...changes }).fetchPrice();
  }

  test.each([
    ['{"price": 1.08000000000000000001}', {}, '1.08000000000000000001'],
    ['{"note": "a \\"1\\"", "price": "1.08"}', {}, '1.08'],
    ['{"price": 8E-1}', { unit: 'euros_per_unit' }, '1.25'],
    ['{"EUR/USDT": [1.07, 1.08]}', { pricePointer: '/EUR~1USDT/1' }, '1.08'],
  ])('reads %s exactly', async (response, changes, expected) => {
    expect((await fetchPrice(response, changes)).unitsPerEuro).toBe(expected);
  });

  test.each(['"2027-01-04T13:00:00+01:00"', '1799064000', '1799064000000'])(
    'reads the time %s',
    async time => {
      const { observedAt } = await fetchPrice(`{"price": 1, "time": ${time}}`, {
        timePointer: '/time',
      });
      expect(observedAt).toEqual(new Date('2027-01-04T12:00:00Z'));
    },
  );

  test.each(['0', '-1', '"1,08"', 'null', '1e999999'])(
    'rejects the price %s',
    async price => {
      await expect(fetchPrice(`{"price": ${price}}`)).rejects.toThrow(
        'no valid value at "/price"',
      );
    },
  );
});

test.each([
  ['three that agree give their median', ['1.081', '1.085', '1.082'], '1.082'],
  ['an outlier is ignored', ['1.081', '9', '1.083'], '1.082'],
  ['a majority is enough', ['1.081', '1.083'], '1.082'],
  ['a minority gives no price', ['1.081'], undefined],
  ['two that disagree give no price', ['1.05', '1.11'], undefined],
  ['a jump by a majority gives no price', ['1.2', '1.2', '1.08'], undefined],
  ['a jump by all is accepted', ['1.2', '1.2', '1.201'], '1.2'],
])('of three feeds, %s', (_name, feedPrices, expected) => {
  expect(
    selectMarketPrice({ feedPrices, feedCount: 3, lastPrice: '1.08' }),
  ).toBe(expected);
});

describe('the refresh job', () => {
  async function quoteAfterRefresh(agesInMinutes) {
    server.clock.advance({ minutes: 10 });
    getResponse.mockImplementation(index => ({
      price: '1.09',
      time: subMinutes(server.clock.now(), agesInMinutes[index]),
    }));
    await server.runJob(refreshMarketPricesJob, {});
    return requestQuote(await server.createHolder(), {
      from: 'EUR',
      to: 'USDT',
      fromAmount: '100',
    });
  }

  test('puts the price of the current feeds in force', async () => {
    expect((await quoteAfterRefresh([0, 1, 60])).toAmount).toBe('109.000000');
  });

  test('lets quotes stop when most feeds are stale', async () => {
    await expect(quoteAfterRefresh([0, 6, 60])).rejects.toMatchObject({
      code: 'rate_unavailable',
    });
  });
});

test.each([
  [JSON.stringify([FEED]), 'at least 2 feeds'],
  ['[{', 'Expected JSON'],
])('the setting %s is refused', (text, expectedMessage) => {
  expect(() => priceFeedsSchema.parse(text)).toThrow(expectedMessage);
});
