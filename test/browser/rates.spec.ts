import { rateCalls } from '../../dev/sandbox/rates/contract';
import { getButton, getVisibleText } from './support/moneySteps';
import { expect, test } from './support/test';

test('a holder reads the chart, sets an alert and is told when it fires', async ({
  app,
  page,
  sandbox,
}) => {
  await sandbox.request(rateCalls.pinRates, { body: { ARS: '1600' } });
  await app.openAsNewHolder({ homeCountry: 'AR', balances: { EUR: '100' } });
  await expect(getVisibleText(page, /^Hi, /)).toBeVisible();
  await getButton(page, 'Exchange').click();
  await getButton(page, 'Rate history and alerts').click();
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(
    page.getByRole('img', { name: /last 7 days.* to 1,600\.00 ARS/ }),
  ).toBeVisible();

  await getButton(page, 'Set a rate alert').click();
  const target = page.getByRole('textbox', { name: 'Target: ARS for 1 EUR' });
  await target.fill('16');
  await getButton(page, 'Save alert').click();
  await expect(getVisibleText(page, /very far from the current/)).toBeVisible();
  await target.fill('1.650');
  await getButton(page, 'Save alert').click();
  await expect(
    getButton(page, /^Remove the alert for 1 EUR = 1,650\.00/),
  ).toBeVisible();

  await sandbox.request(rateCalls.pinRates, { body: { ARS: '1655' } });

  await expect(
    getVisibleText(page, /^1 EUR reached 1,655\.00 ARS/),
  ).toBeVisible();
  await expect(getVisibleText(page, /^Name the rate/)).toBeVisible();
});

test('Exchange fits a 320 by 568 screen with the chart button', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openAsNewHolder({ balances: { EUR: '100' } });
  await getButton(page, 'Exchange').click();
  await app.pressKeys('50');
  await expect(getButton(page, 'Confirm exchange')).toBeEnabled();

  for (const control of [
    getButton(page, 'Rate history and alerts'),
    page.getByRole('radiogroup'),
    getButton(page, '0'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});
