import type { Route } from '@playwright/test';
import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { createPendingTransfer } from './support/createPendingTransfer';
import { expect, test } from './support/test';

const MONEY_ACTIONS = ['Deposit', 'Withdraw', 'Exchange', 'Send'];

test('acceptance check 11: in airplane mode the app opens with cached balances, their time and no money actions', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openAsNewHolder({ balances: { EUR: '100' } });
  const euroWallet = page.getByRole('button', { name: /^Euro/ });
  await expect(euroWallet).toContainText('€100.00');
  // Writes of the cache are throttled to one a second.
  await page.clock.runFor(3000);

  await app.setPhone({ isOffline: true });
  await expect(page.getByText('You’re offline').first()).toBeVisible();
  await app.restart();

  await expect(euroWallet).toContainText('€100.00');
  await expect(page.getByText(/as of .+\d:\d\d/)).toBeVisible();
  for (const name of MONEY_ACTIONS) {
    await expect(
      page.getByRole('button', { name, exact: true }),
    ).toBeDisabled();
  }
});

test('on a slow network the app opens with cached balances before any reply', async ({
  app,
  page,
  sandbox,
}) => {
  await page.clock.install();
  const { email } = await app.openAsNewHolder({ balances: { EUR: '100' } });
  const euroWallet = page.getByRole('button', { name: /^Euro/ });
  await expect(euroWallet).toContainText('€100.00');
  await page.clock.runFor(3000);
  const heldRequests: Route[] = [];
  await page.route('**/api/**', route => heldRequests.push(route));
  await sandbox.request(depositCalls.sendDeposit, {
    body: { email, currency: 'EUR', amount: '25', senderName: 'Sample SL' },
  });

  await app.restart();
  await expect(euroWallet).toContainText('€100.00');

  await page.unrouteAll();
  await Promise.allSettled(heldRequests.map(route => route.continue()));
  await expect(euroWallet).toContainText('€125.00');
});

test('money actions return with the connection', async ({ app, page }) => {
  await app.openAsNewHolder({ balances: { EUR: '100' } });
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await expect(sendButton).toBeEnabled();
  await app.setPhone({ isOffline: true });
  await expect(sendButton).toBeDisabled();

  await app.setPhone({ isOffline: false });

  await expect(sendButton).toBeEnabled();
});

test('the first deposit replaces the prompt with recent activity', async ({
  app,
  page,
  sandbox,
}) => {
  const { email } = await app.openAsNewHolder();
  const prompt = page.getByRole('button', { name: 'Make your first deposit' });
  await expect(prompt).toBeVisible();

  await sandbox.request(depositCalls.sendDeposit, {
    body: {
      email,
      currency: 'EUR',
      amount: '250',
      senderName: 'Sample Studio SL',
    },
  });

  await expect(
    page.getByRole('button', { name: /^Sample Studio SL/ }),
  ).toContainText('+€250.00');
  await expect(prompt).toBeHidden();
});

test('hiding balances removes every amount from Home', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ balances: { EUR: '100', USDT: '54' } });
  const amounts = page.getByText(/\d\.\d\d/);
  await expect(amounts.first()).toBeVisible();

  await page.getByRole('button', { name: 'Hide balances' }).click();

  await expect(amounts).toHaveCount(0);
});

test('wallet detail separates held from available money', async ({
  app,
  page,
  sandbox,
}) => {
  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  await createPendingTransfer(sandbox, holder);
  await app.openAs(holder);

  await page.getByRole('button', { name: /^Argentine peso/ }).click();

  await expect(page.getByText(/^AvailableARS\s5,500.00$/)).toBeVisible();
  await expect(page.getByText(/^On holdARS\s4,500.00$/)).toBeVisible();
});

test('wallet detail shows the deposit instructions', async ({ app, page }) => {
  await app.openAsNewHolder();
  await page.getByRole('button', { name: /^Euro/ }).click();

  await page.getByRole('button', { name: /^Deposit details/ }).click();

  await expect(page.getByRole('button', { name: 'Copy IBAN' })).toBeVisible();
});

test.describe('on a phone set to Argentina', () => {
  test.use({ locale: 'es-AR' });

  test('amounts use the separators of the region', async ({ app, page }) => {
    await app.openAsNewHolder({ locale: 'es', balances: { ARS: '1500.50' } });

    await expect(
      page.getByRole('button', { name: /^Peso argentino/ }),
    ).toContainText('ARS 1.500,50');
  });
});
