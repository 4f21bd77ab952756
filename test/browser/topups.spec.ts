import type { Page } from '@playwright/test';
import { confirmPayment, openBills } from './support/billSteps';
import type { AppDriver } from './support/createAppDriver';
import { getButton, getVisibleText, readWallet } from './support/moneySteps';
import { expect, test } from './support/test';

async function topUpPhone(
  app: AppDriver,
  page: Page,
  phone: string,
  amount: string,
) {
  await getButton(page, 'Top up a phone').click();
  await page.getByRole('textbox', { name: /Mobile number/ }).fill(phone);
  await page.getByRole('radio', { name: 'Claro' }).click();
  await getButton(page, 'Continue').click();
  await app.pressKeys(amount);
  await getButton(page, 'Continue').click();
  await confirmPayment(app, page);
  await expect(getVisibleText(page, 'Confirmation code')).toBeVisible();
}

test('an Argentine number in its local spelling becomes a recent number', async ({
  app,
  page,
}) => {
  await openBills(app, page);
  await topUpPhone(app, page, '011 15-2345-6789', '2000');

  await getButton(page, 'Done').click();
  await getButton(page, 'Pay bills').click();
  await getButton(page, 'Top up a phone').click();

  await expect(getButton(page, /^\+54 9 11 2345 6789/)).toContainText('Claro');
});

test('a Peruvian number is paid from the sol wallet', async ({ app, page }) => {
  const holder = await openBills(app, page, { PEN: '50' });
  await page.getByRole('radio', { name: 'Peru' }).click();

  await topUpPhone(app, page, '912 345 678', '20');

  expect(await readWallet(holder, 'PEN')).toMatchObject({ balance: '30.00' });
});
