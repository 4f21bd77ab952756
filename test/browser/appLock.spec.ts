import type { Page } from '@playwright/test';
import { securityCalls } from '../../dev/sandbox/security/contract';
import { getButton, getVisibleText } from './support/moneySteps';
import {
  chooseNewPin,
  enterCode,
  getHeading,
  NEW_PIN,
  openAccountRows,
} from './support/securitySteps';
import { signInByEmail } from './support/signUpSteps';
import { expect, test } from './support/test';

async function setVisibility(page: Page, visibilityState: string) {
  await page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('the app locks after time away and keeps the open form', async ({
  page,
  app,
}) => {
  await page.clock.install();
  const { pin } = await app.openAsNewHolder();
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await openAccountRows(page, 'Personal details', 'Change email');
  await emailField.fill('half@typed');

  await setVisibility(page, 'hidden');
  await page.clock.fastForward('02:00');
  await setVisibility(page, 'visible');
  await expect(getHeading(page, 'Unlock Orilla')).toBeVisible();
  await expect(emailField).toBeHidden();
  await app.pressKeys(pin);

  await expect(emailField).toHaveValue('half@typed');
});

test('biometrics unlock the app at launch', async ({ page, app }) => {
  await app.openAsNewHolder();
  await openAccountRows(page, 'Security');
  await page.getByRole('switch').click();
  await app.enterPin();
  await expect(page.getByRole('switch')).toBeChecked();

  await page.reload();
  await getButton(page, 'Match').click();

  await expect(getHeading(page, /^Hi, /)).toBeVisible();
});

test('card freeze and support stay reachable while the PIN is locked', async ({
  page,
  app,
}) => {
  await app.openAsNewHolder();
  await expect(getHeading(page, /^Hi, /)).toBeVisible();
  await page.reload();
  for (let attempt = 0; attempt < 5; attempt++) {
    await app.pressKeys('000000');
  }
  await expect(getVisibleText(page, 'Locked for now')).toBeVisible();

  await getButton(page, 'Forgot your PIN or need help?').click();
  await getButton(page, /^Freeze/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Freeze/ })
    .click();
  await expect(getVisibleText(page, /frozen/)).toBeVisible();
  await getButton(page, 'Contact support').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('I am locked out');
  await expect(getButton(page, /^Wallet/)).toBeHidden();
  await getButton(page, /^Send/).click();

  await expect(getHeading(page, 'New ticket')).toBeHidden();
  await expect(getVisibleText(page, 'I am locked out')).toBeVisible();
});

test('a forgotten PIN is replaced after both codes and the delay', async ({
  page,
  app,
  sandbox,
}) => {
  const { email, phone } = await app.openAsNewHolder();
  await expect(getHeading(page, /^Hi, /)).toBeVisible();
  await page.reload();

  await getButton(page, 'Forgot your PIN or need help?').click();
  await getButton(page, /^I forgot my PIN/).click();
  await getButton(page, 'Email me a code').click();
  await enterCode(page, sandbox, email);
  await getButton(page, 'Text me a code').click();
  await enterCode(page, sandbox, phone);
  await chooseNewPin(page, app);
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'only the old PIN works')).toBeVisible();
  await sandbox.request(securityCalls.skipDelays, {});
  await page.reload();
  await expect(getButton(page, 'Continue with email')).toBeVisible();
  await signInByEmail(page, sandbox, email);
  await expect(getHeading(page, 'Welcome back')).toBeVisible();
  await app.pressKeys(NEW_PIN);
  await getButton(page, 'Not now').click();

  await expect(getHeading(page, /^Hi, /)).toBeVisible();
});
