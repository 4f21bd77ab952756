import { billerRoutes } from '@orilla/contract/billers';
import { billRoutes } from '@orilla/contract/bills';
import type { Page } from '@playwright/test';
import { generateCustomerRef } from '../../dev/sandbox/bills/scenarios';
import { confirmPayment } from './support/billSteps';
import { getButton, getVisibleText } from './support/moneySteps';
import { expect, test } from './support/test';

function getSavedBill(page: Page) {
  return getButton(page, /^Luz de mamá/);
}

test.beforeEach(async ({ app, page }) => {
  const holder = await app.openAsNewHolder({
    homeCountry: 'AR',
    balances: { ARS: '10000' },
  });
  const { items } = await holder.request(billerRoutes.searchBillers, {
    query: { country: 'AR', q: 'energia' },
  });
  await holder.request(billRoutes.saveBill, {
    body: {
      billerId: items[0]!.id,
      customerRef: generateCustomerRef('fixedAmount'),
      nickname: 'Luz de mamá',
    },
  });
  await getButton(page, 'Pay bills').click();
});

test('a saved bill takes three taps and a confirmation from Home', async ({
  app,
  page,
}) => {
  await getSavedBill(page).click();
  await confirmPayment(app, page);

  await expect(getVisibleText(page, 'Sent to Luz de mamá')).toBeVisible();
});

test('a saved bill shows what is due until it is paid', async ({
  app,
  page,
}) => {
  await expect(getSavedBill(page)).toContainText('4,500.00');
  await getSavedBill(page).click();
  await confirmPayment(app, page);
  await expect(getVisibleText(page, 'Confirmation code')).toBeVisible();

  await getButton(page, 'Done').click();
  await getButton(page, 'Pay bills').click();

  await expect(getSavedBill(page)).toContainText('Nothing to pay');
});

test.describe('editing', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByText('Edit', { exact: true }).click();
    await getSavedBill(page).click();
  });

  test('renames a saved bill', async ({ page }) => {
    await page.getByRole('textbox', { name: /Nickname/ }).fill('Casa');
    await getButton(page, 'Save').click();

    await expect(getButton(page, /^Casa/)).toBeVisible();
  });

  test('removes a saved bill', async ({ page }) => {
    await getButton(page, 'Remove from your bills').click();

    await expect(page.getByText('Your bills', { exact: true })).toBeHidden();
  });
});
