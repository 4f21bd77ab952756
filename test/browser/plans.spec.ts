import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { billerRoutes } from '@orilla/contract/billers';
import { billRoutes } from '@orilla/contract/bills';
import { instantTransferRoutes } from '@orilla/contract/instantTransfers';
import { planRoutes } from '@orilla/contract/plans';
import { usernameRoutes } from '@orilla/contract/usernames';
import { buildSamplePayee } from '../../dev/samples/buildSamplePayee';
import { generateCustomerRef } from '../../dev/sandbox/bills/scenarios';
import { planCalls } from '../../dev/sandbox/plans/contract';
import type { Holder, SandboxDriver } from './support/createSandboxDriver';
import { getButton, getVisibleText } from './support/moneySteps';
import { expect, test } from './support/test';

async function savePayees(holder: Holder) {
  const beneficiary = await holder.request(
    beneficiaryRoutes.createBeneficiary,
    {
      body: buildSamplePayee('Marta Ejemplo', 'ARS'),
    },
  );
  const billers = await holder.request(billerRoutes.searchBillers, {
    query: { country: 'AR', q: 'Energía del Ceibo' },
  });
  const savedBill = await holder.request(billRoutes.saveBill, {
    body: {
      billerId: billers.items[0]!.id,
      customerRef: generateCustomerRef('fixedAmount'),
      nickname: 'Luz de mamá',
    },
  });
  return { beneficiary, savedBill };
}

async function createHolderWithPlan(
  sandbox: SandboxDriver,
  euroBalance = '500',
) {
  const holder = await sandbox.createHolder({
    homeCountry: 'AR',
    balances: { EUR: euroBalance },
  });
  const { beneficiary, savedBill } = await savePayees(holder);
  await holder.request(planRoutes.savePlan, {
    params: { currency: 'ARS' },
    body: {
      items: [
        { kind: 'transfer', beneficiaryId: beneficiary.id, amount: '150000' },
        { kind: 'bill', savedBillId: savedBill.id, amount: null },
        {
          kind: 'topup',
          phone: '+5491123456789',
          carrier: 'Claro',
          amount: '3000',
        },
      ],
      fundingCurrency: 'EUR',
      costCap: '400',
      schedule: { frequency: 'monthly', day: 31, timeZone: 'Europe/Madrid' },
      confirmation: { pin: holder.pin },
    },
  });
  return holder;
}

async function fetchPlan(holder: Holder) {
  const { items } = await holder.request(planRoutes.listPlans, {});
  return items[0];
}

test('a saved plan of three payments takes three taps and one confirmation from Home', async ({
  app,
  page,
  sandbox,
}) => {
  await app.openAs(await createHolderWithPlan(sandbox));

  await getButton(page, /^Home plan/).click();
  await getButton(page, 'Pay now').click();
  await getButton(page, /^Pay €/).click();
  await app.enterPin();

  await expect(getButton(page, /^Marta Ejemplo/)).toContainText('150,000.00');
  await expect(getButton(page, /^Luz de mamá/)).toContainText('4,500.00');
  await expect(getButton(page, /^\+54 9 11 2345 6789/)).toContainText(
    '3,000.00',
  );
  await expect(getVisibleText(page, 'Total cost')).toBeVisible();
});

test('a monthly plan is built with one confirmation', async ({ app, page }) => {
  const holder = await app.openAsNewHolder({
    homeCountry: 'AR',
    balances: { EUR: '500' },
  });
  await savePayees(holder);
  await getButton(page, /^Home plan/).click();
  await getButton(page, 'Create your plan').click();

  await getButton(page, 'Add transfer').click();
  await getButton(page, /Marta Ejemplo/).click();
  await app.pressKeys('150000');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Add bill').click();
  await getButton(page, /^Luz de mamá/).click();
  await getButton(page, 'Add top-up').click();
  await page
    .getByRole('textbox', { name: /Mobile number/ })
    .fill('011 15-2345-6789');
  await page.getByRole('radio', { name: 'Claro' }).click();
  await getButton(page, 'Continue').click();
  await app.pressKeys('3000');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, /^Day, /).click();
  await page.getByRole('radio', { name: 'Day 5 of each month' }).click();
  await getButton(page, 'Set a cost limit').click();
  await app.pressKeys('400');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save plan').click();
  await app.enterPin();

  await expect(getVisibleText(page, /157,500\.00/)).toBeVisible();
  expect(await fetchPlan(holder)).toMatchObject({
    fundingCurrency: 'EUR',
    costCap: '400.00',
    schedule: { frequency: 'monthly', day: 5, timeZone: 'Europe/Madrid' },
  });
});

test('a scheduled run that the balance stops says why on Home and on the plan', async ({
  app,
  page,
  sandbox,
}) => {
  const holder = await createHolderWithPlan(sandbox, '5');
  await sandbox.request(planCalls.advancePlan, {
    body: { email: holder.email, step: 'run' },
  });
  await app.openAs(holder);

  await getButton(page, /^Home plan.*Not paid/).click();

  await expect(
    getVisibleText(page, 'The wallet that pays for it didn’t have enough.'),
  ).toBeVisible();
});

test('the next payment is skipped', async ({ app, page, sandbox }) => {
  const holder = await createHolderWithPlan(sandbox);
  const { nextRunAt } = await fetchPlan(holder);
  await app.openAs(holder);
  await getButton(page, /^Home plan/).click();

  await getButton(page, 'Skip the next payment').click();
  await getButton(page, 'Skip it').click();

  await expect
    .poll(async () => Date.parse((await fetchPlan(holder)).nextRunAt))
    .toBeGreaterThan(Date.parse(nextRunAt));
});

test('a paused plan resumes with the PIN', async ({ app, page, sandbox }) => {
  await app.openAs(await createHolderWithPlan(sandbox));
  await getButton(page, /^Home plan/).click();

  await getButton(page, 'Pause plan').click();
  await getButton(page, 'Resume plan').click();
  await app.enterPin();

  await expect(getButton(page, 'Pause plan')).toBeVisible();
});

test('a deleted plan leaves the empty state', async ({
  app,
  page,
  sandbox,
}) => {
  await app.openAs(await createHolderWithPlan(sandbox));
  await getButton(page, /^Home plan/).click();
  await getButton(page, 'Edit plan').click();

  await getButton(page, 'Delete plan').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Create your plan')).toBeVisible();
});

test.describe('the receipt of a payment', () => {
  test.beforeEach(async ({ app, sandbox }) => {
    const holder = await createHolderWithPlan(sandbox);
    await sandbox.request(planCalls.advancePlan, {
      body: { email: holder.email, step: 'run' },
    });
    await holder.request(planRoutes.deletePlan, {
      params: { currency: 'ARS' },
    });
    await app.openAs(holder);
  });

  for (const [kind, name, expectedText] of [
    ['transfer', /^Marta Ejemplo/, /150,000\.00/],
    ['top-up', /^\+54 9 11/, /3,000\.00/],
  ] as const) {
    test(`repeats a ${kind}`, async ({ page }) => {
      await getButton(page, name).click();
      await getButton(page, 'Repeat').click();
      await getButton(page, 'Continue').click();

      await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
      await expect(getVisibleText(page, expectedText)).toBeVisible();
    });
  }

  test('adds a bill to a new plan', async ({ app, page }) => {
    await getButton(page, /^Luz de mamá/).click();
    await getButton(page, 'Add to plan').click();
    await getButton(page, 'Save plan').click();
    await app.enterPin();

    await expect(getVisibleText(page, 'Nothing owed')).toBeVisible();
    await expect(getButton(page, 'Pay now')).toBeDisabled();
  });
});

test('the receipt of a transfer to an @name repeats it', async ({
  app,
  page,
  sandbox,
}) => {
  const body = { username: `user_${Date.now()}` };
  const payee = await sandbox.createHolder({});
  await payee.request(usernameRoutes.setUsername, { body });
  const sender = await sandbox.createHolder({ balances: { EUR: '100' } });
  const recipient = await sender.request(usernameRoutes.lookUpRecipient, {
    body,
  });
  await sender.request(instantTransferRoutes.createInstantTransfer, {
    body: {
      recipientId: recipient.id,
      funding: { currency: 'EUR', amount: '12.50' },
      confirmation: { pin: sender.pin },
    },
  });
  await app.openAs(sender);

  await getButton(page, /^@user_/).click();
  await getButton(page, 'Repeat').click();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await expect(getVisibleText(page, '€12.50')).toBeVisible();
});
