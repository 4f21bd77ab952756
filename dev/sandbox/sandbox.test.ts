import { authRoutes } from '@orilla/contract/auth';
import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { CURRENCIES } from '@orilla/contract/currency';
import { depositRoutes } from '@orilla/contract/deposits';
import { transactionRoutes } from '@orilla/contract/transactions';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestDatabase } from '../../test/server/createTestDatabase';
import {
  addBeneficiary,
  fetchReceipt,
  fetchWallets,
  requestQuote,
  requestWithdrawal,
} from '../../test/server/moneyRequests';
import { createSandboxClient } from '../createSandboxClient';
import { startStack } from '../startStack';
import { waitUntil } from '../waitUntil';
import { depositCalls } from './deposits/contract';
import { findCode, messageCalls } from './messages/contract';
import { payoutCalls } from './payouts/contract';
import { findPayout } from './payouts/payoutState';
import { rateCalls } from './rates/contract';
import { refreshRates } from './rates/updateRates';

const POLL_OPTIONS = { timeout: 50_000, interval: 200 };

const database = await createTestDatabase();
const environment = { DATABASE_URL: database.url, DATABASE_POOL_SIZE: '10' };
let stack = await startStack({ environment });
const sandbox = createSandboxClient(stack.urls);
afterAll(async () => {
  await stack.stop();
  await database.drop();
});

async function listTransactions(holder) {
  return (await holder.request(transactionRoutes.listTransactions)).items;
}

async function startPayout(currency, scenario) {
  const holder = await sandbox.createHolder({ balances: { [currency]: '50' } });
  await sandbox.request(payoutCalls.setNextScenario, {
    body: { email: holder.email, scenario },
  });
  const { id } = await requestWithdrawal(holder, '20', currency);
  await waitUntil('the rail has the payout', () =>
    findPayout(stack.context.database, id),
  );
  return { id, getStatus: async () => (await fetchReceipt(holder, id)).status };
}

test('catches a sign-in code over SMTP', async () => {
  const { email, request } = await sandbox.createHolder();
  await request(authRoutes.requestCode, { body: { email } });
  const { items } = await sandbox.request(messageCalls.listMessages, {
    query: { to: email },
  });
  expect(
    await request(authRoutes.verifyCode, {
      body: { email, code: findCode(items[0]) },
    }),
  ).toMatchObject({ stage: 'pin_required' });
});

test('keeps a pinned rate when prices are refreshed', async () => {
  const holder = await sandbox.createHolder();
  await sandbox.request(rateCalls.pinRates, { body: { USDT: '1.25' } });
  await refreshRates(stack.context);
  expect(
    await requestQuote(holder, { from: 'EUR', to: 'USDT', fromAmount: '100' }),
  ).toMatchObject({ toAmount: '125.000000' });
});

test('answers payee checks through the partner API', async () => {
  const holder = await sandbox.createHolder();
  const { id, name } = await addBeneficiary(holder, 'ARS');
  expect(
    await holder.request(beneficiaryRoutes.checkPayee, { params: { id } }),
  ).toMatchObject({
    result: 'match',
    holderName: name,
  });
});

describe('deposits', () => {
  test.each(CURRENCIES)('arrive in %s', async currency => {
    const holder = await sandbox.createHolder();
    await sandbox.request(depositCalls.sendDeposit, {
      body: { email: holder.email, currency, amount: '25', finalitySeconds: 1 },
    });
    await expect
      .poll(() => listTransactions(holder), POLL_OPTIONS)
      .toMatchObject([{ currency, status: 'completed' }]);
  });

  test('stay pending on a chain until they are final', async () => {
    const holder = await sandbox.createHolder();
    await sandbox.request(depositCalls.sendDeposit, {
      body: {
        email: holder.email,
        currency: 'USDT',
        amount: '25',
        finalitySeconds: 3600,
      },
    });
    expect(await listTransactions(holder)).toMatchObject([
      { status: 'pending' },
    ]);
  });

  test('keep the first result of a checkout', async () => {
    const holder = await sandbox.createHolder();
    const { url, returnUrl } = await holder.request(
      depositRoutes.createCheckout,
      {
        body: { currency: 'PEN', amount: '80' },
      },
    );
    const params = { id: new URL(url).searchParams.get('id') };
    const finishCheckout = result =>
      sandbox.request(depositCalls.finishCheckout, {
        params,
        body: { result },
      });

    await finishCheckout('paid');

    expect(await finishCheckout('cancelled')).toEqual({
      returnUrl: `${returnUrl}?result=paid`,
    });
    await expect
      .poll(() => fetchWallets(holder), POLL_OPTIONS)
      .toMatchObject({ PEN: { balance: '80.00' } });
  });
});

describe('payouts', () => {
  test.concurrent.for([
    ...CURRENCIES.map(currency => [currency, 'complete', 'completed']),
    ['ARS', 'fail', 'failed'],
    ['EUR', 'fail', 'failed'],
    ['ARS', 'return', 'reversed'],
    ['EUR', 'return', 'reversed'],
  ])(
    'in %s follow the scenario "%s"',
    async ([currency, scenario, expectedStatus], context) => {
      const { getStatus } = await startPayout(currency, scenario);
      await context.expect.poll(getStatus, POLL_OPTIONS).toBe(expectedStatus);
    },
  );

  test('can be completed after a restart', async () => {
    const { id, getStatus } = await startPayout('ARS', 'delay');
    await stack.stop();
    stack = await startStack({ environment, ports: stack.ports });

    await sandbox.request(payoutCalls.settlePayout, {
      params: { id },
      body: { status: 'completed' },
    });

    await expect.poll(getStatus, POLL_OPTIONS).toBe('completed');
  });
});
