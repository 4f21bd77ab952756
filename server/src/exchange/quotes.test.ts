import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  confirmQuote,
  fetchReceipt,
  requestQuote,
} from '../../../test/server/moneyRequests';
import { setPrices } from '../rates/setPrices';
import { purgeQuotesJob } from './purgeQuotes';

const server = await createMoneyTestServer();
const holder = await server.createHolder({ balances: { EUR: '100' } });

test('quotes the rate, the amount received and no fee for 30 seconds', async () => {
  expect(
    await requestQuote(holder, { from: 'EUR', to: 'USDT', fromAmount: '50' }),
  ).toMatchObject({
    fromAmount: '50.00',
    toAmount: '54.000000',
    rate: '1.08',
    fee: '0.00',
    used: false,
    expiresAt: new Date(server.clock.now().getTime() + 30_000).toISOString(),
  });
});

test('loses no cent to a rate that has no finite decimal form', async () => {
  const quote = await requestQuote(holder, {
    from: 'ARS',
    to: 'EUR',
    fromAmount: '1500000',
  });
  expect(quote.toAmount).toBe('1000.00');
});

test('finds the least amount that reaches a target', async () => {
  expect(
    await requestQuote(holder, { from: 'EUR', to: 'ARS', toAmount: '100000' }),
  ).toMatchObject({
    fromAmount: '66.67',
    toAmount: '100005.00',
    targetAmount: '100000.00',
  });
});

test('uses a new price at once', async () => {
  await setPrices(server.context, { ARS: '1600' });
  const quote = await requestQuote(holder, {
    from: 'EUR',
    to: 'ARS',
    fromAmount: '1',
  });
  expect(quote.toAmount).toBe('1600.00');
});

test.each([
  ['USDT', { seconds: 301 }],
  ['ARS', { hours: 97 }],
])('refuses a stale %s price', async (to, age) => {
  server.clock.advance(age);
  await expect(
    requestQuote(holder, { from: 'EUR', to, fromAmount: '1' }),
  ).rejects.toMatchObject({ code: 'rate_unavailable' });
});

test.each([
  ['amount_precision', { from: 'EUR', to: 'USDT', fromAmount: '1.001' }],
  ['amount_precision', { from: 'USDT', to: 'EUR', toAmount: '1.001' }],
  ['amount_too_small', { from: 'ARS', to: 'EUR', fromAmount: '14.99' }],
  ['amount_too_large', { from: 'EUR', to: 'ARS', fromAmount: '999999999999' }],
  ['amount_too_large', { from: 'ARS', to: 'EUR', toAmount: '999999999999' }],
  ['invalid_request', { from: 'EUR', to: 'EUR', fromAmount: '1' }],
  ['invalid_request', { from: 'EUR', to: 'ARS' }],
  [
    'invalid_request',
    { from: 'EUR', to: 'ARS', fromAmount: '1', toAmount: '1' },
  ],
  ['invalid_request', { from: 'EUR', to: 'ARS', fromAmount: '0.00' }],
  ['invalid_request', { from: 'EUR', to: 'ARS', fromAmount: '-5' }],
  ['invalid_request', { from: 'EUR', to: 'ARS', fromAmount: '1e3' }],
  ['invalid_request', { from: 'EUR', to: 'ARS', fromAmount: 5 }],
])('answers %s to %j', async (code, body) => {
  await expect(requestQuote(holder, body)).rejects.toMatchObject({ code });
});

test('purging old quotes keeps the receipts of their exchanges', async () => {
  const quote = await requestQuote(holder, {
    from: 'EUR',
    to: 'PEN',
    fromAmount: '1',
  });
  const exchange = await confirmQuote(holder, quote);
  server.clock.advance({ hours: 25 });

  await server.runJob(purgeQuotesJob, {});

  await expect(confirmQuote(holder, quote)).rejects.toMatchObject({
    code: 'not_found',
  });
  const receipt = await fetchReceipt(holder, exchange.debitTransactionId);
  expect(receipt.conversion).toMatchObject({ rate: '4', toAmount: '4.00' });
});
