import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { ibanRoutes } from '@orilla/contract/iban';
import { kycRoutes } from '@orilla/contract/kyc';
import type { Page } from '@playwright/test';
import { drawSpecimens } from '../../dev/samples/drawSpecimens';
import { deriveIban } from '../../dev/sandbox/accountNumbers';
import { buildReading, LOCATIONS } from '../locations';
import { getButton, getVisibleText } from './support/moneySteps';
import { expect, test } from './support/test';

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

async function sendPhotos(page: Page) {
  await pressButtons(page, 'Take photo', 'Crop', 'Continue');
  await pressButtons(page, 'Take photo', 'Continue');
  await pressButtons(page, 'Allow location check', 'Send for review');
  await expect(
    getVisibleText(page, 'We’re checking your photos'),
  ).toBeVisible();
}

async function createApplicant(sandbox, account = {}) {
  const holder = await sandbox.createHolder(account);
  const { id } = await holder.request(kycRoutes.submitCheck, {
    body: buildReading(),
    files: await drawSpecimens({
      fullName: 'Ana Ejemplo',
      birthDate: '1990-05-17',
      expiryDate: '2036-01-01',
    }),
  });
  return { holder, path: `/identity/${id}/show` };
}

async function decideByKeyboard(agent: Page, shortcut: string) {
  await expect(agent.getByRole('img', { name: 'Passport' })).toHaveJSProperty(
    'naturalWidth',
    1420,
  );
  await agent.keyboard.press(shortcut);
  await agent.keyboard.press('Enter');
  await expect(agent.getByText(/^Decision on .+ saved$/)).toBeVisible();
}

async function openIbanFromDeposit(page: Page) {
  await getButton(page, 'Deposit').click();
  await expect(getVisibleText(page, 'What would you like')).toBeVisible();
  await pressButtons(page, /^Euro/, /^Your own IBAN/);
}

test('acceptance check 2: a verified holder in Spain with a +34 phone activates an IBAN', async ({
  app,
  page,
  openConsole,
}) => {
  const holder = await app.openAsNewHolder({
    fullName: 'Irene Ejemplo',
    phone: '+34612345678',
  });
  await pressButtons(page, /^Verify your identity/, 'Start');
  await sendPhotos(page);

  const agent = await openConsole({ path: '/identity' });
  await agent.getByRole('link', { name: 'Irene Ejemplo' }).click();
  await decideByKeyboard(agent, 'a');

  await pressButtons(page, 'Get your IBAN', 'Check my location');
  await pressButtons(page, 'Activate IBAN', 'Copy IBAN');

  const { iban } = await holder.request(ibanRoutes.getIban);
  await expect(getVisibleText(page, /^Active$/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    iban.iban,
  );
});

test('acceptance check 3: a +54 phone fails the checklist and disables Activate', async ({
  app,
  page,
  sandbox,
  openConsole,
}) => {
  const { holder, path } = await createApplicant(sandbox, {
    phone: '+5491123456789',
  });
  await decideByKeyboard(await openConsole({ path }), 'a');
  await app.openAs(holder);

  await openIbanFromDeposit(page);
  await getButton(page, 'Check my location').click();

  await expect(getVisibleText(page, 'Your identity is verified')).toBeVisible();
  await expect(getVisibleText(page, 'You’re in the EU: Spain')).toBeVisible();
  await expect(getVisibleText(page, 'isn’t an EU number')).toBeVisible();
  await expect(getButton(page, 'Activate IBAN')).toBeDisabled();
});

test('a phone in Geneva fails the checklist', async ({ app, page }) => {
  await app.openAsNewHolder({ kycStatus: 'approved' });
  await openIbanFromDeposit(page);
  await app.setPhone({ coordinates: LOCATIONS.Geneva });

  await getButton(page, 'Allow location check').click();

  await expect(
    getVisibleText(page, 'outside the EU: Switzerland'),
  ).toBeVisible();
  await expect(getButton(page, 'Activate IBAN')).toBeDisabled();
});

test('a blocked location permission is resolved in the settings', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ kycStatus: 'approved' });
  await openIbanFromDeposit(page);
  await app.setPhone({ locationPermission: 'blocked' });

  await pressButtons(page, 'Allow location check', 'Open settings', 'Allow');
  await getButton(page, 'Allow location check').click();

  await expect(getButton(page, 'Activate IBAN')).toBeEnabled();
});

test('a rejected holder sees the reason live and resubmits', async ({
  app,
  page,
  sandbox,
  openConsole,
}) => {
  const { holder, path } = await createApplicant(sandbox);
  await app.openAs(holder);
  await getButton(page, /^Identity/).click();

  await decideByKeyboard(await openConsole({ path }), '2');

  await expect(getVisibleText(page, 'Your passport has expired')).toBeVisible();
  await getButton(page, 'Send new photos').click();
  await sendPhotos(page);
});

test('a payment over the unverified limit leads to verification', async ({
  app,
  page,
}) => {
  const holder = await app.openAsNewHolder({ balances: { EUR: '2000' } });
  await holder.request(beneficiaryRoutes.createBeneficiary, {
    body: {
      name: 'Rosa Ejemplo',
      kind: 'iban',
      accountRef: deriveIban('Rosa'),
      currency: 'EUR',
    },
  });
  await pressButtons(page, 'Send', /^Rosa Ejemplo/);
  await app.pressKeys('1500');
  await pressButtons(page, 'Continue', 'Confirm and send');
  await app.enterPin();

  await getButton(page, 'Verify your identity').click();

  await expect(getButton(page, 'Start')).toBeVisible();
});

test('deciding opens the next check with nothing selected', async ({
  sandbox,
  openConsole,
}) => {
  const { path } = await createApplicant(sandbox);
  await createApplicant(sandbox);
  const agent = await openConsole({ path });

  await decideByKeyboard(agent, 'a');

  await expect(agent).not.toHaveURL(new RegExp(path));
  await expect(agent.getByRole('radio', { name: 'Approve' })).not.toBeChecked();
});

test('the second agent to decide a check is told who decided it', async ({
  sandbox,
  openConsole,
}) => {
  const { path } = await createApplicant(sandbox);
  const secondAgent = await openConsole({ path });
  await secondAgent.getByRole('radio', { name: 'Selfie unclear' }).check();
  const firstAgent = await openConsole({ path, fullName: 'Olga Muestra' });
  await decideByKeyboard(firstAgent, 'a');

  await getButton(secondAgent, 'Confirm decision').click();

  await expect(secondAgent.getByText('already been decided')).toBeVisible();
  await expect(secondAgent.getByText('Olga Muestra')).toBeVisible();
});
