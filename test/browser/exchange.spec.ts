import type { Route } from '@playwright/test';
import { rateCalls } from '../../dev/sandbox/rates/contract';
import { getButton, getVisibleText } from './support/moneySteps';
import { expect, test } from './support/test';

// With no home currency, Exchange starts on EUR to USDT.
const ACCOUNT = { homeCountry: 'DE', balances: { EUR: '100' } } as const;

test.beforeEach(async ({ sandbox }) => {
  await sandbox.request(rateCalls.pinRates, { body: { USDT: '1.08' } });
});

test('acceptance check 4: 50 of 100 EUR become 54 USDT at 1.08 with no fee', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ ...ACCOUNT, homeCountry: 'AR' });
  await expect(getVisibleText(page, /^Hi, /)).toBeVisible();
  await getButton(page, 'Exchange').click();
  await getButton(page, /^0\.00 Argentine pesos/).click();
  await page.getByRole('radio', { name: /^USDT/ }).click();
  await app.pressKeys('50');

  await expect(getVisibleText(page, '54.000000 USDT')).toBeVisible();
  await expect(
    getVisibleText(page, '1 EUR = 1.08 USDT · Fee €0.00'),
  ).toBeVisible();
  await getButton(page, 'Confirm exchange').click();
  await expect(getVisibleText(page, 'Exchanged from EUR')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Euro/)).toContainText('€50.00');
  await expect(getButton(page, /^USDT/)).toContainText('54.00');
});

test('acceptance check 5: after 31 s Confirm is disabled and the quote refreshes', async ({
  app,
  page,
  sandbox,
}) => {
  await page.clock.install();
  await app.openAsNewHolder(ACCOUNT);
  await getButton(page, 'Exchange').click();
  await app.pressKeys('50');
  await expect(getVisibleText(page, '54.000000 USDT')).toBeVisible();
  await sandbox.request(rateCalls.pinRates, { body: { USDT: '1.09' } });
  const heldRefresh = new Promise<Route>(resolve =>
    page.route('**/api/quotes', resolve),
  );

  await page.clock.fastForward(31_000);
  await expect(getButton(page, 'Confirm exchange')).toBeDisabled();

  await (await heldRefresh).continue();
  await expect(getVisibleText(page, '54.500000 USDT')).toBeVisible();
  await expect(getButton(page, 'Confirm exchange')).toBeEnabled();
});

test('swapping sells the quoted amount back', async ({ app, page }) => {
  await app.openAsNewHolder(ACCOUNT);
  await getButton(page, 'Exchange').click();
  await app.pressKeys('50');
  await expect(getVisibleText(page, '54.000000 USDT')).toBeVisible();

  await getButton(page, 'Swap currencies').click();

  await expect(page.getByLabel('Amount: 54.00 USDT')).toBeVisible();
  await expect(getButton(page, /^€50\.00/)).toBeVisible();
});

test('the whole form fits a 320 by 568 screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openAsNewHolder(ACCOUNT);
  await getButton(page, 'Exchange').click();
  await getButton(page, 'Max').click();
  await expect(getButton(page, 'Confirm exchange')).toBeEnabled();

  await expect(page.getByRole('radio', { name: 'You pay' })).toBeInViewport({
    ratio: 1,
  });
  await expect(getButton(page, 'Delete')).toBeInViewport({ ratio: 1 });
});
