import { readFile } from 'node:fs/promises';
import { deletionRoutes } from '@orilla/contract/deletion';
import { profileRoutes } from '@orilla/contract/profile';
import type { Page } from '@playwright/test';
import { createActiveCard } from '../../dev/sandbox/cards/createActiveCard';
import { securityCalls } from '../../dev/sandbox/security/contract';
import { readArchive } from '../readArchive';
import { getButton, getVisibleText } from './support/moneySteps';
import { getHeading, openAccountRows } from './support/securitySteps';
import { expect, test } from './support/test';

async function requestDeletion(page: Page) {
  await openAccountRows(page, 'Privacy', 'Delete my account');
  await getButton(page, 'Request deletion').click();
}

async function readDownload(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startDownload(),
  ]);
  return readArchive(await readFile(await download.path()));
}

test('acceptance check 12: a nonzero balance blocks deletion, and the wallets to empty are listed', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ balances: { EUR: '100', USDC: '20' } });

  await requestDeletion(page);

  await expect(getHeading(page, 'We can’t delete it yet')).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([
    /Euro wallet.*€100\.00/,
    /USDC wallet.*20\.00/,
  ]);
  await expect(getButton(page, 'Confirm deletion')).toBeHidden();
});

test('each blocker leads to its fix', async ({ app, page, sandbox }) => {
  const holder = await sandbox.createHolder({
    kycStatus: 'approved',
    balances: { EUR: '100' },
  });
  await createActiveCard(sandbox, holder, 'AR_VISA', 'EUR');
  await app.openAs(holder);
  await requestDeletion(page);

  await getButton(page, 'Withdraw').click();
  await expect(getHeading(page, /^Withdraw/)).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^Active card/).click();
  await expect(getButton(page, 'Freeze')).toBeVisible();
});

test('a holder gives up a remainder and is erased, and an admin opens the sealed record', async ({
  app,
  page,
  sandbox,
  openConsole,
}) => {
  test.slow();
  const holder = await app.openAsNewHolder({ balances: { USDT: '0.004' } });
  const { id } = await holder.request(profileRoutes.getProfile);
  await requestDeletion(page);

  await getButton(page, 'Give it up').click();
  await getButton(page, /^Give up 0\.004/).click();
  await app.enterPin();
  await getButton(page, 'Confirm deletion').click();
  await getButton(page, 'Delete my account').click();
  await app.enterPin();
  await expect(getVisibleText(page, 'Deletion confirmed')).toBeVisible();
  await expect(getButton(page, 'Continue with email')).toBeVisible();

  const admin = await openConsole({
    path: `/holders/${id}/show`,
    role: 'admin',
  });
  await expect(
    admin.getByText(/Personal data will be erased on/),
  ).toBeVisible();

  await sandbox.request(securityCalls.skipDelays);
  await admin.reload();
  await expect(getHeading(admin, 'Deleted holder')).toBeVisible();
  const files = await readDownload(admin, () =>
    admin.getByRole('link', { name: 'Download the sealed record' }).click(),
  );
  expect(files['profiles.json']).toMatchObject([{ email: holder.email }]);
});

test('a holder signs in during the grace period and keeps the account', async ({
  app,
  page,
  sandbox,
}) => {
  const holder = await sandbox.createHolder();
  await holder.request(deletionRoutes.requestDeletion, {
    body: { confirmation: { pin: holder.pin } },
  });
  await app.openAs(holder);

  await getButton(page, 'Review or cancel').click();
  await expect(getHeading(page, 'Deletion is scheduled')).toBeVisible();
  await getButton(page, 'Keep my account').click();

  await expect(getButton(page, /^Euro/)).toBeVisible();
  await expect(getButton(page, 'Review or cancel')).toBeHidden();
});

test('a holder downloads their data after entering the PIN', async ({
  app,
  page,
}) => {
  const { email } = await app.openAsNewHolder({ balances: { EUR: '100' } });
  await openAccountRows(page, 'Privacy', 'Download my data');
  await getButton(page, 'Download').click();

  const files = await readDownload(page, () => app.enterPin());

  expect(files).toMatchObject({
    'profiles.json': [{ email }],
    'transactions.json': [{ type: 'deposit', currency: 'EUR' }],
  });
});
