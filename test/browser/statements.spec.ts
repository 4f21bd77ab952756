import { readFile } from 'node:fs/promises';
import { balanceLetterRoutes } from '@orilla/contract/balanceLetters';
import type { Page } from '@playwright/test';
import { getButton, getVisibleText } from './support/moneySteps';
import { openAccountRows } from './support/securitySteps';
import { expect, test } from './support/test';

async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

test("a holder downloads a wallet's statement as PDF, and as CSV in Spanish", async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ balances: { EUR: '1250.75', PEN: '40' } });
  await getButton(page, /^Euro/).click();
  await getButton(page, 'Statements').click();

  const pdf = await downloadFile(page, 'Download statement');
  expect(pdf.name).toMatch(/^orilla-statement_EUR_.+\.pdf$/);
  expect(pdf.content).toMatch(/^%PDF-/);

  await page.getByRole('radio', { name: 'CSV sheet' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  const csv = await downloadFile(page, 'Download statement');
  expect(csv.content).toContain('Saldo final,,,EUR,,1250.75,');
  expect(csv.content).not.toContain(',PEN,');
});

test('a download shows its progress and can be cancelled', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder();
  await page.route('**/statements/pdf?*', () => {});
  await openAccountRows(page, 'Statements');

  await getButton(page, 'Download statement').click();
  await expect(getVisibleText(page, /^Downloading/)).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Download statement')).toBeEnabled();
});

test("a balance letter's page confirms it until the holder revokes it", async ({
  app,
  page,
  context,
}) => {
  const holder = await app.openAsNewHolder({
    kycStatus: 'approved',
    balances: { EUR: '950.25' },
  });
  await openAccountRows(page, 'Balance letter');
  const pdf = await downloadFile(page, 'Create letter');
  const { items } = await holder.request(balanceLetterRoutes.listLetters, {
    query: {},
  });
  const { url, reference } = items[0]!;
  expect(pdf.content).toContain(url);

  const publicPage = await context.newPage();
  await publicPage.goto(url);
  await expect(publicPage.getByRole('heading')).toHaveText(
    'Orilla issued this letter',
  );
  await expect(publicPage.getByRole('main')).toContainText(/€950[.,]25/);

  await page.bringToFront();
  await getButton(page, `Revoke letter ${reference}`).click();
  await getButton(page, 'Revoke letter').click();
  await expect(getVisibleText(page, /^Letters that you create/)).toBeVisible();
  await publicPage.reload();
  await expect(publicPage.getByRole('heading')).toHaveText(
    'This link isn’t available',
  );
});
