import { payoutCalls } from '../../dev/sandbox/payouts/contract';
import { submitDialog } from '../browser/support/consoleSteps';
import { createPendingTransfer } from '../browser/support/createPendingTransfer';
import { test } from './support/consoleTest';

function openLastRecord(page) {
  return page.locator('tbody td').last().click();
}

test('a stuck payment', async ({ sandbox, openStaffPage }) => {
  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  const { id } = await createPendingTransfer(sandbox, holder);
  await sandbox.request(payoutCalls.makeOverdue, { params: { id } });
  const { page, capture, captureDialog } = await openStaffPage({
    path: '/stuck-payments',
  });
  await capture('stuck-payments');
  await openLastRecord(page);
  await capture('stuck-payment');
  await captureDialog('Settle by hand', 'settlement');
});

test('unmatched money', async ({ openStaffPage }) => {
  const { page, capture, captureDialog } = await openStaffPage({
    path: '/suspense',
  });
  await capture('suspense');
  await page
    .getByRole('row', { name: '+' })
    .first()
    .locator('td')
    .last()
    .click();
  await capture('suspense-item');
  await captureDialog('Assign to a holder', 'assignment');
  await page.getByRole('button', { name: 'Write off' }).click();
  await submitDialog(page, 'Request approval');
  await capture('awaiting-approval');
});

test('a bank file', async ({ openStaffPage }) => {
  const { page, capture, captureDialog } = await openStaffPage({
    path: '/bank-files',
  });
  await capture('bank-files');
  await captureDialog('Upload a file', 'upload');
  await openLastRecord(page);
  await capture('bank-file');
});
