import type { Page } from '@playwright/test';
import { rateCalls } from '../../dev/sandbox/rates/contract';
import {
  confirmPayment,
  findElectricityBill,
  listBillPayments,
  openBills,
} from './support/billSteps';
import { getButton, getVisibleText, readWallet } from './support/moneySteps';
import { expect, test } from './support/test';

const PAID_TEXT = 'Sent to Energía del Ceibo';

/** The server commits each payment before its reply is dropped. */
function dropPaymentReplies(page: Page, options?: { times: number }) {
  return page.route(
    '**/api/bill-payments',
    async route => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    options,
  );
}

test('acceptance check 8: a bill of 4,500 leaves 5,500 pesos and a receipt in Activity', async ({
  app,
  page,
}) => {
  await openBills(app, page);
  await findElectricityBill(page, 'fixedAmount');

  await confirmPayment(app, page);
  await expect(getVisibleText(page, PAID_TEXT)).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Argentine peso/)).toContainText('5,500.00');
  await page.getByRole('tab', { name: 'Activity' }).click();
  await getButton(page, /^Energía del Ceibo/).click();
  await expect(getVisibleText(page, 'Confirmation code')).toBeVisible();
});

test('acceptance check 9: a retry after a dropped reply pays once', async ({
  app,
  page,
}) => {
  const holder = await openBills(app, page);
  await findElectricityBill(page, 'fixedAmount');
  await dropPaymentReplies(page, { times: 1 });

  await confirmPayment(app, page);

  await expect(getVisibleText(page, PAID_TEXT)).toBeVisible();
  expect(await listBillPayments(holder)).toHaveLength(1);
});

test('acceptance check 9: a dropped reply and a restart pay once', async ({
  app,
  page,
}) => {
  const holder = await openBills(app, page);
  await findElectricityBill(page, 'fixedAmount');
  await dropPaymentReplies(page);
  await page.route('**/api/idempotency-keys/resolve', route => route.abort());
  await confirmPayment(app, page);
  await expect(
    getVisibleText(page, 'Checking your last request'),
  ).toBeVisible();

  await app.restart();
  await page.unrouteAll();

  await expect(getVisibleText(page, PAID_TEXT)).toBeVisible();
  expect(await listBillPayments(holder)).toHaveLength(1);
});

test('a double tap pays once', async ({ app, page }) => {
  const holder = await openBills(app, page);
  await findElectricityBill(page, 'fixedAmount');
  const payButton = getButton(page, 'Confirm and pay');
  await expect(payButton).toBeEnabled();

  await payButton.evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.enterPin();

  await expect(getVisibleText(page, PAID_TEXT)).toBeVisible();
  expect(await readWallet(holder, 'ARS')).toMatchObject({
    availableBalance: '5500.00',
  });
});

test('a refusal releases the hold and says why', async ({ app, page }) => {
  const holder = await openBills(app, page, { ARS: '20000' });
  await findElectricityBill(page, 'refusal');

  await confirmPayment(app, page);

  await expect(
    getVisibleText(page, 'The company refused the payment'),
  ).toBeVisible();
  expect(await readWallet(holder, 'ARS')).toMatchObject({
    availableBalance: '20000.00',
  });
});

test('a timeout settles by enquiry', async ({ app, page }) => {
  const holder = await openBills(app, page, { ARS: '20000' });
  await findElectricityBill(page, 'timeout');

  await confirmPayment(app, page);

  await expect(getVisibleText(page, PAID_TEXT)).toBeVisible({
    timeout: 120_000,
  });
  expect(await listBillPayments(holder)).toHaveLength(1);
});

test('a changed amount is shown before it can be paid', async ({
  app,
  page,
}) => {
  const holder = await openBills(app, page, { ARS: '20000' });
  await findElectricityBill(page, 'amountChanged');

  await confirmPayment(app, page);
  await expect(
    getVisibleText(page, 'The company changed the amount'),
  ).toBeVisible();
  expect(await listBillPayments(holder)).toEqual([]);

  await confirmPayment(app, page);
  await expect(getVisibleText(page, PAID_TEXT)).toBeVisible();
});

test('the chosen one of several invoices is paid', async ({ app, page }) => {
  const holder = await openBills(app, page, { ARS: '20000' });
  await findElectricityBill(page, 'severalInvoices');
  const latestInvoice = page.getByRole('radio', { name: /Due / });
  await latestInvoice.click();
  const [expectedAmount] = (await latestInvoice.innerText())
    .replace(',', '')
    .match(/\d+\.\d\d/)!;

  await confirmPayment(app, page);

  await expect
    .poll(() => listBillPayments(holder))
    .toMatchObject([{ amount: `-${expectedAmount}` }]);
});

for (const [scenario, expectedText] of [
  ['nothingOwed', 'This account has no unpaid invoices'],
  ['unknownCustomer', 'The company has no account with that number'],
  ['billerDown', 'This company isn’t answering right now'],
] as const) {
  test(`an enquiry says "${expectedText}"`, async ({ app, page }) => {
    await openBills(app, page);

    await findElectricityBill(page, scenario);

    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
}

test('exactly the shortfall is exchanged, under one confirmation', async ({
  app,
  page,
  sandbox,
}) => {
  await sandbox.request(rateCalls.pinRates, { body: { ARS: '1500' } });
  const holder = await openBills(app, page, { ARS: '1500', EUR: '10' });
  await findElectricityBill(page, 'fixedAmount');
  await expect(
    getVisibleText(page, 'You need ARS 3,000.00 more'),
  ).toBeVisible();

  await getButton(page, 'Exchange €2.00 and pay').click();
  await app.enterPin();

  await expect(getVisibleText(page, PAID_TEXT)).toBeVisible();
  expect(await readWallet(holder, 'EUR')).toMatchObject({ balance: '8.00' });
  expect(await readWallet(holder, 'ARS')).toMatchObject({ balance: '0.00' });
});

test("an entered amount must reach the biller's minimum", async ({
  app,
  page,
}) => {
  await openBills(app, page);
  await page.getByRole('searchbox').fill('univercidad');
  await getButton(page, /^Universidad Abierta Jacarandá/).click();
  await page.getByRole('textbox', { name: 'Código de alumno' }).fill('12-345');
  await getButton(page, 'Continue').click();

  await app.pressKeys('999');

  await expect(getVisibleText(page, 'The minimum is ARS 1,000')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('the console shows the biller and its confirmation code', async ({
  app,
  page,
  openConsole,
}) => {
  const holder = await openBills(app, page);
  await findElectricityBill(page, 'fixedAmount');
  await confirmPayment(app, page);
  await expect(getVisibleText(page, PAID_TEXT)).toBeVisible();
  const [payment] = await listBillPayments(holder);

  const agent = await openConsole({
    path: `/transactions/${payment!.id}/show`,
  });

  await expect(
    agent.getByRole('region', { name: 'Bill', exact: true }),
  ).toContainText('Energía del Ceibo');
  await expect(agent.getByText(payment!.externalRef!)).toBeVisible();
});

test('a holder from another country learns where bills can be paid', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ homeCountry: 'CO' });

  await getButton(page, 'Pay bills').click();

  await expect(getVisibleText(page, 'For Argentina and Peru')).toBeVisible();
});
