import { expect, test, vi } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { createRequester } from '../../../test/server/createRequester';
import {
  confirmQuote,
  fetchWallets,
  requestExchange,
  requestQuote,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { setPrices } from '../rates/setPrices';

const server = await createMoneyTestServer();
const secondInstance = await server.addInstance();

const FIFTY_EUROS = { from: 'EUR', to: 'USDT', fromAmount: '50' };

function createFundedHolder() {
  return server.createHolder({ balances: { EUR: '100' } });
}

/** Confirms all `quotes` at once, alternating between two API processes. */
function confirmConcurrently(holder, quotes, idempotencyKey?) {
  const clients = [
    holder,
    { ...holder, request: createRequester(secondInstance.api, holder.token) },
  ];
  return quotes.map((quote, index) =>
    confirmQuote(clients[index % 2], quote, idempotencyKey),
  );
}

test('posts both legs at the quoted rate, even if the price has moved', async () => {
  const holder = await createFundedHolder();
  const quote = await requestQuote(holder, FIFTY_EUROS);
  await setPrices(server.context, { USDT: '2' });

  await confirmQuote(holder, quote);

  expect(await fetchWallets(holder)).toMatchObject({
    EUR: { balance: '50.00' },
    USDT: { balance: '54.000000' },
  });
});

test('publishes both legs to the holder', async () => {
  const holder = await createFundedHolder();
  const publish = vi.spyOn(server.context.live, 'publish');

  const exchange = await requestExchange(holder, FIFTY_EUROS);

  expect(publish.mock.calls).toMatchObject([
    [
      holder.profileId,
      { transaction: { id: exchange.debitTransactionId, amount: '-50.00' } },
    ],
    [
      holder.profileId,
      {
        transaction: { id: exchange.creditTransactionId, amount: '54.000000' },
      },
    ],
  ]);
});

test('refuses a quote after 31 seconds', async () => {
  const holder = await createFundedHolder();
  const quote = await requestQuote(holder, FIFTY_EUROS);
  server.clock.advance({ seconds: 31 });
  await expect(confirmQuote(holder, quote)).rejects.toMatchObject({
    code: 'quote_expired',
  });
});

test("refuses another holder's quote", async () => {
  const quote = await requestQuote(await createFundedHolder(), FIFTY_EUROS);
  await expect(
    confirmQuote(await createFundedHolder(), quote),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('refuses to exchange held money', async () => {
  const holder = await createFundedHolder();
  await requestWithdrawal(holder, '50.01', 'EUR');
  await expect(requestExchange(holder, FIFTY_EUROS)).rejects.toMatchObject({
    code: 'insufficient_balance',
    details: { availableBalance: '49.99' },
  });
});

test('fifty concurrent confirmations of one quote exchange once', async () => {
  const holder = await createFundedHolder();
  const quote = await requestQuote(holder, FIFTY_EUROS);

  const outcomes = await countOutcomes(
    confirmConcurrently(holder, Array(50).fill(quote)),
  );

  expect(outcomes).toEqual({ ok: 1, quote_used: 49 });
  expect((await fetchWallets(holder)).EUR.balance).toBe('50.00');
});

test('fifty concurrent requests with one key all get the one exchange', async () => {
  const holder = await createFundedHolder();
  const quote = await requestQuote(holder, FIFTY_EUROS);

  const responses = await Promise.all(
    confirmConcurrently(holder, Array(50).fill(quote), 'key'),
  );

  expect(responses).toEqual(Array(50).fill(responses[0]));
  expect((await fetchWallets(holder)).EUR.balance).toBe('50.00');
});

test('fifty concurrent quotes spend one balance once', async () => {
  const holder = await createFundedHolder();
  const quotes = await Promise.all(
    Array.from({ length: 50 }, () =>
      requestQuote(holder, { ...FIFTY_EUROS, fromAmount: '60' }),
    ),
  );

  const outcomes = await countOutcomes(confirmConcurrently(holder, quotes));

  expect(outcomes).toEqual({ ok: 1, insufficient_balance: 49 });
  expect((await fetchWallets(holder)).EUR.balance).toBe('40.00');
});

test('concurrent exchanges of distinct holders each get their own outcome', async () => {
  const amounts = ['10', '500', '30'];
  const holders = await Promise.all(amounts.map(createFundedHolder));
  const quotes = await Promise.all(
    holders.map((holder, index) =>
      requestQuote(holder, { ...FIFTY_EUROS, fromAmount: amounts[index] }),
    ),
  );

  const outcomes = await countOutcomes(
    holders.map((holder, index) => confirmQuote(holder, quotes[index])),
  );

  const wallets = await Promise.all(holders.map(fetchWallets));
  expect(outcomes).toEqual({ ok: 2, insufficient_balance: 1 });
  expect(wallets.map(({ EUR }) => EUR.balance)).toEqual([
    '90.00',
    '100.00',
    '70.00',
  ]);
});
