import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { transactionRoutes } from '@orilla/contract/transactions';
import type { Page } from '@playwright/test';
import { payoutCalls } from '../../dev/sandbox/payouts/contract';
import { rateCalls } from '../../dev/sandbox/rates/contract';
import { CBU, EVM_ADDRESS } from '../accountFixtures';
import type { AppDriver } from './support/createAppDriver';
import type { Holder } from './support/createSandboxDriver';
import { getButton, getVisibleText, readWallet } from './support/moneySteps';
import { expect, test } from './support/test';

const WRONG_PIN = '135790';

async function openSend(
  app: AppDriver,
  page: Page,
  balances: Record<string, string>,
) {
  const holder = await app.openAsNewHolder({ balances });
  await holder.request(beneficiaryRoutes.createBeneficiary, {
    body: {
      name: 'Rosa Ejemplo',
      kind: 'ar_cbu',
      accountRef: CBU,
      currency: 'ARS',
    },
  });
  await getButton(page, 'Send').click();
  await getButton(page, /^Rosa Ejemplo/).click();
  return holder;
}

/** Opens the review of a send of 4,500 out of 50,000 pesos. */
async function reviewPesoSend(app: AppDriver, page: Page) {
  const holder = await openSend(app, page, { ARS: '50000' });
  await app.pressKeys('4500');
  await getButton(page, 'Continue').click();
  return holder;
}

async function openUsdcWithdrawal(app: AppDriver, page: Page) {
  const holder = await app.openAsNewHolder({ balances: { USDC: '20' } });
  await holder.request(beneficiaryRoutes.createBeneficiary, {
    body: {
      name: 'Savings',
      kind: 'crypto',
      accountRef: EVM_ADDRESS,
      currency: 'USDC',
      network: 'ERC20',
    },
  });
  await getButton(page, 'Withdraw').click();
  await getButton(page, /^Savings/).click();
  return holder;
}

async function confirmSend(app: AppDriver, page: Page) {
  await getButton(page, 'Confirm and send').click();
  await app.enterPin();
}

async function listTransfers(holder: Holder) {
  const { items } = await holder.request(transactionRoutes.listTransactions, {
    query: { type: 'transfer_out' },
  });
  return items;
}

test.describe('withdraw', () => {
  test('acceptance check 6: withdrawing 25 of 20 USDC is blocked', async ({
    app,
    page,
  }) => {
    await openUsdcWithdrawal(app, page);

    await app.pressKeys('25');

    await expect(getVisibleText(page, 'Insufficient balance')).toBeVisible();
    await expect(getButton(page, 'Continue')).toBeDisabled();
  });

  test('an amount below the stablecoin minimum is blocked', async ({
    app,
    page,
  }) => {
    await openUsdcWithdrawal(app, page);

    await app.pressKeys('9.99');

    await expect(
      getVisibleText(page, 'The minimum is 10.00 USDC'),
    ).toBeVisible();
    await expect(getButton(page, 'Continue')).toBeDisabled();
  });

  test('Max empties the wallet', async ({ app, page }) => {
    const holder = await openUsdcWithdrawal(app, page);

    await getButton(page, 'Max').click();
    await getButton(page, 'Continue').click();
    await getButton(page, 'Confirm withdrawal').click();
    await app.enterPin();

    await expect
      .poll(() => readWallet(holder, 'USDC'))
      .toMatchObject({ balance: '0.000000' });
  });
});

test.describe('send with conversion', () => {
  test.beforeEach(async ({ sandbox }) => {
    await sandbox.request(rateCalls.pinRates, { body: { ARS: '1500' } });
  });

  test('converts from the funded wallet and ends on Home', async ({
    app,
    page,
  }) => {
    await openSend(app, page, { EUR: '300' });
    await app.pressKeys('200');
    await getButton(page, 'Continue').click();

    await expect(
      getVisibleText(page, 'stays in your ARS wallet'),
    ).toBeVisible();
    await expect(getVisibleText(page, '1 EUR = 1,500.00 ARS')).toBeVisible();
    await expect(getVisibleText(page, 'ARS 300,000.00')).toBeVisible();
    await confirmSend(app, page);
    await expect(getVisibleText(page, 'Sent to Rosa Ejemplo')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(getButton(page, /^Euro/)).toContainText('€100.00');
  });

  test('pays an exact amount and keeps the remainder', async ({
    app,
    page,
  }) => {
    const holder = await openSend(app, page, { EUR: '300' });
    await page.getByRole('radio', { name: 'They get' }).click();
    await app.pressKeys('10000');
    await getButton(page, 'Continue').click();

    await confirmSend(app, page);

    await expect(getVisibleText(page, 'Sent to Rosa Ejemplo')).toBeVisible();
    expect(await listTransfers(holder)).toMatchObject([
      { amount: '-10000.00' },
    ]);
    expect(await readWallet(holder, 'ARS')).toMatchObject({
      availableBalance: '5.00',
    });
  });
});

test('a failed payout releases its hold and says why', async ({
  app,
  page,
  sandbox,
}) => {
  const holder = await reviewPesoSend(app, page);
  await sandbox.request(payoutCalls.setNextScenario, {
    body: { email: holder.email, scenario: 'fail' },
  });

  await confirmSend(app, page);

  await expect(getVisibleText(page, 'Didn’t reach Rosa Ejemplo')).toBeVisible();
  await expect(getVisibleText(page, /account is closed/)).toBeVisible();
  expect(await readWallet(holder, 'ARS')).toMatchObject({
    balance: '50000.00',
    heldAmount: '0.00',
  });
});

test('five wrong PINs lock the account and send nothing', async ({
  app,
  page,
}) => {
  const holder = await reviewPesoSend(app, page);
  await getButton(page, 'Confirm and send').click();

  for (const expectedHint of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
  ]) {
    await app.enterPin(WRONG_PIN);
    await expect(getVisibleText(page, expectedHint)).toBeVisible();
  }
  await app.enterPin(WRONG_PIN);

  await expect(getVisibleText(page, /too many wrong PINs/i)).toBeVisible();
  expect(await listTransfers(holder)).toEqual([]);
});

test('a reply dropped after the commit gives one receipt after a restart', async ({
  app,
  page,
}) => {
  const holder = await reviewPesoSend(app, page);
  await page.route('**/api/transfers', async route => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await page.route('**/api/idempotency-keys/resolve', route => route.abort());
  await confirmSend(app, page);
  await expect(
    getVisibleText(page, 'Checking your last request'),
  ).toBeVisible();

  await app.restart();
  await page.unrouteAll();

  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  const transfers = await listTransfers(holder);
  expect(transfers).toMatchObject([{ amount: '-4500.00' }]);
  await expect(getVisibleText(page, transfers[0]!.reference)).toBeVisible();
});
