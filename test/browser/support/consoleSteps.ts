import { expect, type Page } from '@playwright/test';

export async function openMenuItem(page: Page, label: string): Promise<void> {
  await page.getByRole('navigation').getByRole('link', { name: label }).click();
}

/** Presses a button of the open dialog, and waits until the dialog has closed. */
export async function submitDialog(page: Page, label: string): Promise<void> {
  const button = page.getByRole('dialog').getByRole('button', { name: label });
  await button.click();
  await expect(button).toBeHidden();
}
