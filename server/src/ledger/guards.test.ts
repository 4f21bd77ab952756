import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, onTestFinished, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { incurDebt } from '../../../test/server/incurDebt';
import {
  confirmQuote,
  requestExchange,
  requestQuote,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';

const server = await createMoneyTestServer({
  settings: { DAILY_EXCHANGE_LIMIT_EUR: '2000' },
});
const { context, clock } = server;

function createFundedHolder(options = {}) {
  return server.createHolder({
    balances: { EUR: '5000', ARS: '3000000' },
    ...options,
  });
}

function updateProfile({ profileId }, changes) {
  return context.database
    .updateTable('profiles')
    .set(changes)
    .where('id', '=', profileId)
    .execute();
}

function exchangeEuros(holder, fromAmount = '10', to = 'ARS') {
  return requestExchange(holder, { from: 'EUR', to, fromAmount });
}

describe.each([
  [
    'account_locked',
    holder => updateProfile(holder, { lockedAt: clock.now() }),
  ],
  [
    'pin_locked',
    holder =>
      updateProfile(holder, { pinLockedUntil: addMinutes(clock.now(), 15) }),
  ],
  ['account_in_debt', holder => incurDebt(context, holder)],
  [
    'wallet_maintenance',
    ({ profileId }) =>
      restrictWallet(context, {
        profileId,
        currency: 'EUR',
        status: 'maintenance',
      }),
  ],
  [
    'wallet_frozen',
    ({ profileId }) =>
      restrictWallet(context, { profileId, currency: 'EUR', status: 'frozen' }),
  ],
])('%s', (code, applyCondition) => {
  test('refuses a withdrawal', async () => {
    const holder = await createFundedHolder();
    await applyCondition(holder);
    await expect(requestWithdrawal(holder, '10', 'EUR')).rejects.toMatchObject({
      code,
    });
  });

  test('refuses an exchange', async () => {
    const holder = await createFundedHolder();
    await applyCondition(holder);
    await expect(exchangeEuros(holder)).rejects.toMatchObject({ code });
  });

  test('does not affect another holder', async () => {
    await applyCondition(await createFundedHolder());
    expect(await exchangeEuros(await createFundedHolder())).toMatchObject({
      toAmount: '15000.00',
    });
  });
});

test('refuses an exchange into a currency under maintenance', async () => {
  onTestFinished(
    await restrictWallet(context, {
      profileId: null,
      currency: 'ARS',
      status: 'maintenance',
    }),
  );
  await expect(exchangeEuros(await createFundedHolder())).rejects.toMatchObject(
    { code: 'wallet_maintenance', details: { currency: 'ARS' } },
  );
});

test('an exchange into the indebted wallet covers the debt', async () => {
  const holder = await createFundedHolder();
  await incurDebt(context, holder);

  await exchangeEuros(holder, '10', 'PEN');

  expect(await requestWithdrawal(holder, '10', 'EUR')).toMatchObject({
    status: 'pending',
  });
});

describe('the unverified limit', () => {
  test('adds up the euro value of every currency', async () => {
    const holder = await createFundedHolder();
    await requestWithdrawal(holder, '900000', 'ARS');
    await expect(
      requestWithdrawal(holder, '400.01', 'EUR'),
    ).rejects.toMatchObject({
      code: 'unverified_limit_exceeded',
      details: { limit: '1000.00', remaining: '400.00' },
    });
  });

  test('holds for concurrent withdrawals from two wallets', async () => {
    const holder = await createFundedHolder();
    const outcomes = await countOutcomes([
      requestWithdrawal(holder, '900000', 'ARS'),
      requestWithdrawal(holder, '600', 'EUR'),
    ]);
    expect(outcomes).toEqual({ ok: 1, unverified_limit_exceeded: 1 });
  });

  test.each([
    [29, { unverified_limit_exceeded: 1 }],
    [30, { ok: 1 }],
  ])('%i days after it is reached gives %j', async (days, outcomes) => {
    const holder = await createFundedHolder();
    await requestWithdrawal(holder, '1000', 'EUR');
    clock.advance({ days });
    expect(
      await countOutcomes([requestWithdrawal(holder, '1500', 'ARS')]),
    ).toEqual(outcomes);
  });

  test('leaves out a failed payout', async () => {
    const holder = await createFundedHolder();
    const { id } = await requestWithdrawal(holder, '1000', 'EUR');
    await settleOutgoingPayment(context, id, {
      status: 'failed',
      reason: 'account_closed',
    });
    expect(await requestWithdrawal(holder, '1000', 'EUR')).toMatchObject({
      status: 'pending',
    });
  });

  test('does not apply once identity is approved', async () => {
    const holder = await createFundedHolder({ kycStatus: 'approved' });
    expect(await requestWithdrawal(holder, '5000', 'EUR')).toMatchObject({
      status: 'pending',
    });
  });
});

describe('the daily exchange limit', () => {
  test('adds up the euro value of every currency', async () => {
    const holder = await createFundedHolder();
    await requestExchange(holder, {
      from: 'ARS',
      to: 'PEN',
      fromAmount: '1500000',
    });
    await exchangeEuros(holder, '1000');
    await expect(exchangeEuros(holder, '0.01')).rejects.toMatchObject({
      code: 'exchange_limit_exceeded',
    });
  });

  test('holds for concurrent exchanges', async () => {
    const holder = await createFundedHolder();
    const quotes = await Promise.all(
      Array.from({ length: 5 }, () =>
        requestQuote(holder, { from: 'EUR', to: 'ARS', fromAmount: '900' }),
      ),
    );
    const outcomes = await countOutcomes(
      quotes.map(quote => confirmQuote(holder, quote)),
    );
    expect(outcomes).toEqual({ ok: 2, exchange_limit_exceeded: 3 });
  });

  test('starts again the next day', async () => {
    const holder = await createFundedHolder();
    await exchangeEuros(holder, '2000');
    clock.advance({ days: 1 });
    expect(await exchangeEuros(holder, '2000')).toMatchObject({
      fromAmount: '2000.00',
    });
  });
});
