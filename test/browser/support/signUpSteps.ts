import { expect, type Page } from '@playwright/test';
import { SANDBOX_PIN } from '../../../dev/sandbox/accounts/contract';
import type { AppDriver } from './createAppDriver';
import type { SandboxDriver } from './createSandboxDriver';
import { getButton } from './moneySteps';

interface NewHolder {
  email: string;
  /** A Spanish mobile number in E.164 format. */
  phone: string;
  fullName: string;
  birthDate: string;
  homeCountryName: string;
}

export async function selectCountry(
  page: Page,
  label: RegExp,
  countryName: string,
) {
  const sheet = page.getByRole('dialog');
  await getButton(page, label).click();
  await sheet.getByLabel('Search', { exact: true }).fill(countryName);
  await sheet.getByRole('radio', { name: countryName }).click();
  await expect(sheet).toBeHidden();
}

export async function signInByEmail(
  page: Page,
  sandbox: SandboxDriver,
  email: string,
) {
  await page.goto('/');
  await getButton(page, 'Continue with email').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await page
    .getByRole('textbox', { name: 'Verification code' })
    .fill(await sandbox.readCode(email));
}

/** Goes through sign-in and onboarding, with the sandbox's PIN and no biometrics. */
export async function signUp(
  {
    page,
    app,
    sandbox,
  }: { page: Page; app: AppDriver; sandbox: SandboxDriver },
  holder: NewHolder,
) {
  await signInByEmail(page, sandbox, holder.email);

  await page.getByLabel('Full name').fill(holder.fullName);
  await getButton(page, /^Date of birth/).click();
  await page.locator('input[type=date]').fill(holder.birthDate);
  await getButton(page, 'OK').click();
  await selectCountry(page, /^Country of residence/, 'Spain');
  await selectCountry(page, /^Home country/, holder.homeCountryName);
  await getButton(page, 'Continue').click();

  await page.getByLabel('Mobile number').fill(holder.phone.replace('+34', ''));
  await getButton(page, 'Send code').click();
  await app.pressKeys(await sandbox.readCode(holder.phone));
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.pressKeys(SANDBOX_PIN);
  await expect(page.getByText('Repeat your PIN')).toBeVisible();
  await app.pressKeys(SANDBOX_PIN);
  await getButton(page, 'Not now').click();
}
