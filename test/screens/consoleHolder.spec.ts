import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { submitDialog } from '../browser/support/consoleSteps';
import { test } from './support/consoleTest';

test('a holder’s tabs, dialogs and a receipt', async ({ openStaffPage }) => {
  const { email, fullName } = SAMPLE_ACCOUNTS.lucia;
  const { page, capture, captureDialog } = await openStaffPage({
    path: '/holders',
  });
  await page.getByLabel('Search holders').fill('nobody');
  await capture('search-empty');
  await page.getByLabel('Search holders').fill(email);
  await page.getByRole('link', { name: fullName }).click();
  await captureDialog('Freeze all', 'freeze');
  await captureDialog('Adjust', 'correction');
  await captureDialog('Edit details', 'details');
  for (const name of [
    'Cards',
    'Tickets',
    'Identity',
    'Staff actions',
    'Transactions',
  ]) {
    await page.getByRole('tab', { name }).click();
    await capture(name.toLowerCase().replace(' ', '-'));
  }
  await page.getByRole('cell', { name: 'Marta Ejemplo' }).first().click();
  await capture('receipt');
});

test('a holder with a wallet in maintenance', async ({
  sandbox,
  openStaffPage,
}) => {
  const { profileId } = await sandbox.createHolder({
    balances: { EUR: '100' },
  });
  const { page, capture } = await openStaffPage({
    path: `/holders/${profileId}/show`,
  });
  await page.getByRole('button', { name: 'Maintenance' }).first().click();
  await submitDialog(page, 'Set maintenance');
  await page.getByRole('tab', { name: 'Restrictions' }).click();
  await capture('restrictions');
});

test('a holder before and after erasure', async ({
  sandbox,
  openStaffPage,
}) => {
  const { profileId } = await sandbox.createHolder();
  const { page, capture } = await openStaffPage({
    path: `/holders/${profileId}/show`,
  });
  const now = new Date().toISOString();
  // Skipping the real grace period would end the waits of the other flows too.
  for (const [name, changes] of Object.entries({
    leaving: { lockedAt: now, deletionRequestedAt: now, erasureDueAt: now },
    erased: { erasedAt: now, sealedUntil: now },
  })) {
    await page.route(`**/staff/holders/${profileId}`, async route => {
      const holder = await (await route.fetch()).json();
      await route.fulfill({ json: { ...holder, ...changes } });
    });
    await page.reload();
    await capture(name);
  }
});
