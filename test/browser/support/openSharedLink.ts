import type { Page } from '@playwright/test';
import { getButton } from './moneySteps';

/** Presses a share button, and opens the shared link from the browser's stand-in for the share sheet. */
export async function openSharedLink(
  page: Page,
  buttonName: string,
): Promise<Page> {
  await getButton(page, buttonName).click();
  const publicPage = page.waitForEvent('popup');
  await getButton(page, 'Open link').click();
  return publicPage;
}
