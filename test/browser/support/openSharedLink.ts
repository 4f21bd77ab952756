import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getButton } from './moneySteps';

/** Presses a share button, and opens the URL that ends the shared text in a new tab. */
export async function openSharedLink(
  page: Page,
  buttonName: string,
): Promise<Page> {
  // The browser's stand-in for the share sheet downloads the text.
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const text = await readFile(await (await download).path(), 'utf8');
  const publicPage = await page.context().newPage();
  await publicPage.goto(text.slice(text.indexOf('http')));
  return publicPage;
}
