import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { selectCountry, signInByEmail } from './support/signUpSteps';
import { expect, test } from './support/test';

const NEW_PIN = '482913';
const WRONG_PIN = '000001';

// West of UTC, a date parsed as an instant would show as the previous day.
test.use({ timezoneId: 'America/Lima' });

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
}

async function fillPersonalDetails(page: Page) {
  await page.getByLabel('Full name').fill('Iñaki D’Ejemplo-Güemes');
  await pressButton(page, 'Date of birth');
  await page.locator('input[type=date]').fill('2000-01-01');
  await pressButton(page, 'OK');
  await selectCountry(page, /^Country of residence/, 'Spain');
  await selectCountry(page, /^Home country/, 'Peru');
}

test('acceptance check 1: a new holder onboards and sees five empty wallets', async ({
  page,
  app,
  sandbox,
}) => {
  await signInByEmail(page, sandbox, `${randomUUID()}@example.com`);
  await fillPersonalDetails(page);
  await pressButton(page, 'Continue');
  await page.getByLabel('Mobile number').fill('612 34 56 78');
  await pressButton(page, 'Send code');
  await app.pressKeys(await sandbox.readCode('+34612345678'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.pressKeys(NEW_PIN);
  await expect(page.getByText('Repeat your PIN')).toBeVisible();
  await app.pressKeys(NEW_PIN);
  await pressButton(page, 'Use face unlock');

  for (const name of [
    /^Euro/,
    /^Argentine peso/,
    /^Peruvian sol/,
    /^USDT/,
    /^USDC/,
  ]) {
    await expect(page.getByRole('button', { name })).toContainText(
      /(?<![\d,])0\.00/,
    );
  }
  await expect(page.getByText('Make your first deposit')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Iñaki D’Ejemplo-Güemes')).toBeVisible();
  await page.getByRole('button', { name: 'Personal details' }).click();
  await expect(page.getByText(/^1 Jan(uary)? 2000$/)).toBeVisible();
});

test('a returning holder sees balances only after proving the PIN', async ({
  page,
  app,
  sandbox,
}) => {
  const holder = await sandbox.createHolder({ balances: { EUR: '100' } });
  const euroWallet = page.getByRole('button', { name: /^Euro/ });
  await signInByEmail(page, sandbox, holder.email);
  await expect(page.getByText('Welcome back')).toBeVisible();

  await app.pressKeys(WRONG_PIN);
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await expect(euroWallet).toBeHidden();

  await app.pressKeys(holder.pin);
  await pressButton(page, 'Not now');
  await expect(euroWallet).toContainText('100.00');
});

test('a session lasts across launches until the holder signs out', async ({
  page,
  app,
}) => {
  const accountTab = page.getByRole('tab', { name: 'Account' });
  const startButton = page.getByRole('button', { name: 'Continue with email' });
  await app.openAsNewHolder();
  await expect(accountTab).toBeVisible();
  await app.restart();

  await accountTab.click();
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(startButton).toBeVisible();
  await page.reload();

  await expect(startButton).toBeVisible();
});
