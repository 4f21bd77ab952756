import type { Transaction } from '@orilla/contract/transactions';
import { payoutCalls } from '../../dev/sandbox/payouts/contract';
import { createPendingTransfer } from './support/createPendingTransfer';
import { expect, test } from './support/test';

let transfer: Transaction;

test.beforeEach(async ({ app, page, sandbox }) => {
  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  transfer = await createPendingTransfer(sandbox, holder);
  await app.openAs(holder);
  await page.getByRole('button', { name: /^Mamá/ }).click();
  await expect(page.getByText('On its way to Mamá')).toBeVisible();
});

test('the timeline completes when the bank confirms', async ({
  page,
  sandbox,
}) => {
  const lastStep = page.getByRole('listitem').last();
  await expect(lastStep).toContainText('Arriving');

  await sandbox.request(payoutCalls.settlePayout, {
    params: { id: transfer.id },
    body: { status: 'completed' },
  });

  await expect(lastStep).toContainText('Delivered');
});

test('a failure says why and where the money is', async ({ page, sandbox }) => {
  await sandbox.request(payoutCalls.settlePayout, {
    params: { id: transfer.id },
    body: { status: 'failed' },
  });

  await expect(page.getByRole('alert')).toHaveText(
    /account is closed.*went back to your ARS wallet/,
  );
});

test('the reference can be copied', async ({ page }) => {
  await page.getByRole('button', { name: 'Copy Reference' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(transfer.reference);
});

test('the receipt is shared as an image', async ({ page }) => {
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share receipt' }).click();

  expect((await download).suggestedFilename()).toBe(
    `orilla-${transfer.reference}.png`,
  );
});
