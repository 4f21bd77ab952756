import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './createAppDriver';
import type { SandboxDriver } from './createSandboxDriver';
import { getButton } from './moneySteps';

export const NEW_PIN = '730184';

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name });
}

export async function openAccountRows(page: Page, ...rowTitles: string[]) {
  await page.getByRole('tab', { name: 'Account' }).click();
  for (const title of rowTitles) {
    await getButton(page, new RegExp(`^${title}`)).click();
  }
}

export async function enterCode(
  page: Page,
  sandbox: SandboxDriver,
  recipient: string,
) {
  const input = page.getByRole('textbox', { name: 'Verification code' });
  await input.fill(await sandbox.readCode(recipient));
  await expect(input).toBeHidden();
}

export async function chooseNewPin(page: Page, app: AppDriver) {
  for (const title of ['Choose a new PIN', 'Repeat your new PIN']) {
    await expect(getHeading(page, title)).toBeVisible();
    await app.pressKeys(NEW_PIN);
  }
}
