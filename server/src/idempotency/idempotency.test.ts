import { payoutRoutes } from '@orilla/contract/payouts';
import { transactionRoutes } from '@orilla/contract/transactions';
import { describe, expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fundWallets } from '../../../test/server/fundWallets';
import {
  addBeneficiary,
  confirmQuote,
  fetchWallets,
  requestQuote,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';

const server = await createMoneyTestServer();

const KEY = 'key-1';
const ONE_EURO = { from: 'EUR', to: 'PEN', fromAmount: '1' };

function createFundedHolder() {
  return server.createHolder({ balances: { EUR: '100' } });
}

test('fifty concurrent withdrawals with one key hold once', async () => {
  const holder = await createFundedHolder();

  const responses = await Promise.all(
    Array.from({ length: 50 }, () =>
      requestWithdrawal(holder, '10', 'EUR', KEY),
    ),
  );

  expect(responses).toEqual(Array(50).fill(responses[0]));
  expect((await fetchWallets(holder)).EUR.heldAmount).toBe('10.00');
});

test('a repeat gets the first response whatever its confirmation', async () => {
  const holder = await createFundedHolder();
  const first = await requestWithdrawal(holder, '10', 'EUR', KEY);
  expect(
    await requestWithdrawal({ ...holder, pin: '000000' }, '10', 'EUR', KEY),
  ).toEqual(first);
});

test('a repeat gets the first response after its quote has expired', async () => {
  const holder = await createFundedHolder();
  const quote = await requestQuote(holder, ONE_EURO);
  const first = await confirmQuote(holder, quote, KEY);
  server.clock.advance({ days: 90 });
  expect(await confirmQuote(holder, quote, KEY)).toEqual(first);
});

test('refuses a key with another body', async () => {
  const holder = await createFundedHolder();
  await requestWithdrawal(holder, '10', 'EUR', KEY);
  await expect(
    requestWithdrawal(holder, '11', 'EUR', KEY),
  ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});

test('refuses a key on another route', async () => {
  const holder = await createFundedHolder();
  await requestWithdrawal(holder, '10', 'EUR', KEY);
  const quote = await requestQuote(holder, ONE_EURO);
  await expect(confirmQuote(holder, quote, KEY)).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
});

test('one key executes one of two concurrent quotes', async () => {
  const holder = await createFundedHolder();
  const quotes = [
    await requestQuote(holder, ONE_EURO),
    await requestQuote(holder, ONE_EURO),
  ];
  const outcomes = await countOutcomes(
    quotes.map(quote => confirmQuote(holder, quote, KEY)),
  );
  expect(outcomes).toEqual({ ok: 1, idempotency_key_reused: 1 });
});

test('two holders can use the same key', async () => {
  await requestWithdrawal(await createFundedHolder(), '10', 'EUR', KEY);
  const holder = await createFundedHolder();
  expect(await requestWithdrawal(holder, '10', 'EUR', KEY)).toMatchObject({
    profileId: holder.profileId,
  });
});

test('a refusal leaves its key usable', async () => {
  const holder = await server.createHolder();
  await expect(
    requestWithdrawal(holder, '10', 'EUR', KEY),
  ).rejects.toMatchObject({ code: 'insufficient_balance' });
  await fundWallets(server.context, holder.profileId, { EUR: '10' });
  expect(await requestWithdrawal(holder, '10', 'EUR', KEY)).toMatchObject({
    status: 'pending',
  });
});

test('a money request needs a key', async () => {
  const holder = await createFundedHolder();
  const { id } = await addBeneficiary(holder, 'EUR');
  const response = await server.api.inject({
    method: 'POST',
    url: payoutRoutes.createTransfer.path,
    headers: { authorization: `Bearer ${holder.token}` },
    body: { beneficiaryId: id, amount: '1', confirmation: { pin: holder.pin } },
  });
  expect(response.json()).toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining('idempotency-key'),
  });
});

describe('resolving a key', () => {
  function resolveKey(holder, key = KEY) {
    return holder.request(transactionRoutes.resolveIdempotencyKey, {
      body: { key },
    });
  }

  test('finds the transaction of a lost response', async () => {
    const holder = await createFundedHolder();
    const { id } = await requestWithdrawal(holder, '10', 'EUR', KEY);
    expect(await resolveKey(holder)).toEqual({
      outcome: 'applied',
      transactionId: id,
    });
  });

  test('cancels an unused key, so that a late request cannot post', async () => {
    const holder = await createFundedHolder();
    const quote = await requestQuote(holder, ONE_EURO);
    expect(await resolveKey(holder)).toEqual({ outcome: 'cancelled' });
    await expect(confirmQuote(holder, quote, KEY)).rejects.toMatchObject({
      code: 'idempotency_key_cancelled',
    });
  });

  test("does not find another holder's key", async () => {
    await requestWithdrawal(await createFundedHolder(), '10', 'EUR', KEY);
    expect(await resolveKey(await server.createHolder())).toEqual({
      outcome: 'cancelled',
    });
  });

  test('agrees with the request that it races', async () => {
    const holder = await createFundedHolder();
    for (let attempt = 0; attempt < 30; attempt++) {
      const key = `race-${attempt}`;
      const quote = await requestQuote(holder, ONE_EURO);
      const [outcomes, resolution] = await Promise.all([
        countOutcomes([confirmQuote(holder, quote, key)]),
        resolveKey(holder, key),
      ]);
      expect(outcomes).toEqual(
        resolution.outcome === 'applied'
          ? { ok: 1 }
          : { idempotency_key_cancelled: 1 },
      );
    }
  });
});
