import { depositRoutes } from '@orilla/contract/deposits';
import type { Page } from '@playwright/test';
import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { getButton, getVisibleText, readWallet } from './support/moneySteps';
import { expect, test } from './support/test';

async function openDeposit(page: Page, currencyName: string) {
  await getButton(page, 'Deposit').click();
  await expect(
    getVisibleText(page, 'What would you like to add?'),
  ).toBeVisible();
  await getButton(page, new RegExp(`^${currencyName}`)).click();
}

async function openCheckout(page: Page) {
  await openDeposit(page, 'Argentine peso');
  await page.getByRole('radio', { name: 'Pay online' }).click();
  await getButton(page, '20,000 Argentine pesos').click();
  await getButton(page, 'Continue to payment').click();
  return page.frameLocator('iframe[title=Checkout]');
}

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

const DEPOSITS = [
  {
    currency: 'EUR',
    name: 'Euro',
    copyLabel: 'Copy Reference',
    expected: '€25.50',
  },
  {
    currency: 'ARS',
    name: 'Argentine peso',
    copyLabel: 'Copy CBU',
    expected: 'ARS 25.50',
  },
  {
    currency: 'PEN',
    name: 'Peruvian sol',
    copyLabel: 'Copy CCI',
    expected: 'S/ 25.50',
  },
  {
    currency: 'USDT',
    name: 'USDT',
    copyLabel: 'Copy address',
    expected: '25.50 USDT',
  },
  {
    currency: 'USDC',
    name: 'USDC',
    copyLabel: 'Copy address',
    expected: '25.50 USDC',
  },
] as const;

for (const { currency, name, copyLabel, expected } of DEPOSITS) {
  test(`a deposit in ${currency} arrives live with a toast`, async ({
    app,
    page,
    sandbox,
  }) => {
    const liveSocketReady = page
      .waitForEvent('websocket')
      .then(socket => socket.waitForEvent('framereceived'));
    const { email } = await app.openAsNewHolder();
    await liveSocketReady;
    await openDeposit(page, name);
    await expect(getButton(page, copyLabel)).toBeVisible();

    await sandbox.request(depositCalls.sendDeposit, {
      body: { email, currency, amount: '25.50', finalitySeconds: 0 },
    });

    await expect(getButton(page, /Money received/)).toContainText(expected);
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await expect(getButton(page, new RegExp(`^${name}`))).toContainText(
      '25.50',
    );
  });
}

test('copies the address of the selected network', async ({ app, page }) => {
  const holder = await app.openAsNewHolder();
  await openDeposit(page, 'USDT');

  await page.getByRole('radio', { name: 'ERC20 · Ethereum' }).click();
  await getButton(page, 'Copy address').click();

  const instructions = await holder.request(
    depositRoutes.getDepositInstructions,
    {
      query: { currency: 'USDT', network: 'ERC20' },
    },
  );
  expect(instructions).toMatchObject({ address: await readClipboard(page) });
});

test('copies the euro details with the reference and the optional amount', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder();
  await openDeposit(page, 'Euro');
  await getButton(page, /^Amount/).click();
  await app.pressKeys('120.5');
  await getButton(page, 'Done').click();

  await getButton(page, 'Copy all').click();

  expect(await readClipboard(page)).toMatch(
    /IBAN: \w+\nBIC: \w+\nReference: .+\nAmount: €120\.50$/,
  );
});

test('a paid checkout credits the peso wallet', async ({ app, page }) => {
  await app.openAsNewHolder();
  const checkout = await openCheckout(page);

  await checkout.getByRole('button', { name: 'Pay' }).click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Argentine peso/)).toContainText('20,000.00');
});

test('a cancelled checkout returns to its amount and credits nothing', async ({
  app,
  page,
}) => {
  const holder = await app.openAsNewHolder();
  const checkout = await openCheckout(page);

  await checkout.getByRole('button', { name: 'Cancel' }).click();

  await expect(
    page.getByLabel('Amount: 20,000.00 Argentine pesos'),
  ).toBeVisible();
  expect(await readWallet(holder, 'ARS')).toMatchObject({ balance: '0.00' });
});
