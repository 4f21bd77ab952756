import {
  MAX_ALERT_COUNT,
  rateAlertRoutes,
  type RateAlertRequest,
} from '@orilla/contract/rateAlerts';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import type { TestHolder } from '../../../test/server/createTestHolder';
import { fetchNotices } from '../../../test/server/fetchNotices';
import { setPrices } from '../rates/setPrices';
import { fireAlerts } from './fireAlerts';

const server = await createMoneyTestServer();
const { context } = server;

function createAlert(
  holder: TestHolder,
  targetRate: string,
  pair: Partial<RateAlertRequest> = {},
) {
  return holder.request(rateAlertRoutes.createAlert, {
    body: { base: 'EUR', counter: 'ARS', targetRate, ...pair },
  });
}

async function publishPrices(prices: Parameters<typeof setPrices>[1]) {
  await setPrices(context, prices);
  await server.runJobs();
}

async function fetchAlerts(holder: TestHolder) {
  return (await holder.request(rateAlertRoutes.listAlerts)).items;
}

test.each([
  { target: '1600', price: '1599.99', noticeCount: 0 },
  { target: '1600', price: '1600', noticeCount: 1 },
  { target: '1400', price: '1700', noticeCount: 0 },
  { target: '1400', price: '1300', noticeCount: 1 },
])(
  'a target of $target set at 1500 sends $noticeCount notices at $price',
  async ({ target, price, noticeCount }) => {
    const holder = await server.createHolder();
    await createAlert(holder, target);

    await publishPrices({ ARS: price });

    expect(await fetchNotices(holder)).toHaveLength(noticeCount);
  },
);

test('an alert fires once with concurrent workers and a second crossing', async () => {
  const holder = await server.createHolder();
  await createAlert(holder, '1600');

  await setPrices(context, { ARS: '1610' });
  await Promise.all([fireAlerts(context), fireAlerts(context)]);
  await publishPrices({ ARS: '1500' });
  await publishPrices({ ARS: '1620' });

  expect(await fetchNotices(holder)).toMatchObject([
    { kind: 'rate_reached', params: { rate: '1610', targetRate: '1600' } },
  ]);
});

test('a cross rate fires when its base currency moves', async () => {
  const holder = await server.createHolder();
  await createAlert(holder, '1450', { base: 'USDT' });

  await publishPrices({ USDT: '1' });

  expect(await fetchNotices(holder)).toMatchObject([
    { params: { rate: '1500' } },
  ]);
});

test('a rate with a stale price fires nothing', async () => {
  const holder = await server.createHolder();
  await createAlert(holder, '1450', { base: 'USDT' });
  server.clock.advance({ hours: 1 });

  await publishPrices({ ARS: '1700' });

  expect(await fetchAlerts(holder)).toHaveLength(1);
});

test('more alerts than one batch all fire', async () => {
  const holder = await server.createHolder();
  await context.pool.query(
    `insert into rate_alerts
     select gen_random_uuid(), $1, 'EUR', 'PEN', 'above', 4.5 from generate_series(1, 201)`,
    [holder.profileId],
  );

  await setPrices(context, { PEN: '5' });
  await fireAlerts(context);

  expect(await fetchAlerts(holder)).toEqual([]);
});

test('only its holder can remove an alert', async () => {
  const holder = await server.createHolder();
  const otherHolder = await server.createHolder();
  const alert = await createAlert(holder, '1600');

  await otherHolder.request(rateAlertRoutes.deleteAlert, { params: alert });
  expect(await fetchAlerts(holder)).toEqual([alert]);

  await holder.request(rateAlertRoutes.deleteAlert, { params: alert });
  expect(await fetchAlerts(holder)).toEqual([]);
});

test('a repeated request returns the same alert', async () => {
  const holder = await server.createHolder();

  const alert = await createAlert(holder, '1600');

  expect(await createAlert(holder, '1600.00')).toEqual(alert);
});

test.each([
  ['1500.0', 'alert_target_reached'],
  ['1.6', 'alert_target_too_far'],
  ['160000', 'alert_target_too_far'],
  ['0', 'invalid_request'],
])('the target %s is refused with %s', async (target, code) => {
  await expect(
    createAlert(await server.createHolder(), target),
  ).rejects.toMatchObject({ code });
});

test('concurrent requests do not pass the limit', async () => {
  const holder = await server.createHolder();

  await Promise.allSettled(
    Array.from({ length: MAX_ALERT_COUNT + 3 }, (_, index) =>
      createAlert(holder, String(1600 + index)),
    ),
  );

  expect(await fetchAlerts(holder)).toHaveLength(MAX_ALERT_COUNT);
});
