import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { submitDialog } from './support/consoleSteps';
import { expect, test } from './support/test';

function getWalletRow(agent, currency) {
  return agent.getByRole('row', { name: new RegExp(`^${currency}`) });
}

test('acceptance check 7: maintenance keeps the balance, disables Withdraw and explains itself', async ({
  app,
  page,
  openConsole,
}) => {
  const holder = await app.openAsNewHolder({ balances: { ARS: '10000' } });
  const agent = await openConsole({
    path: `/holders/${holder.profileId}/show`,
  });

  await getWalletRow(agent, 'ARS')
    .getByRole('button', { name: 'Maintenance' })
    .click();
  await agent
    .getByLabel('Message in English')
    .fill('Our bank is upgrading its systems.');
  await agent.getByLabel('Expected end').fill('2099-03-04T10:30');
  await submitDialog(agent, 'Set maintenance');

  const pesoWallet = page.getByRole('button', { name: /^Argentine peso/ });
  await expect(pesoWallet).toContainText('10,000.00');
  await page.getByText('More information').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Our bank is upgrading its systems.');
  await expect(sheet).toContainText(/2099.*10:30/);
  await expect(sheet).toContainText('Your funds are safe');
  await expect(
    sheet.getByRole('button', { name: 'Contact support' }),
  ).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await pesoWallet.click();
  await expect(
    page.getByRole('button', { name: 'Withdraw', exact: true }),
  ).toBeDisabled();
});

test('a deposit during maintenance of a currency arrives when an agent ends it', async ({
  app,
  page,
  openConsole,
  sandbox,
}) => {
  const { email } = await app.openAsNewHolder({ balances: { PEN: '100' } });
  const solWallet = page.getByRole('button', { name: /^Peruvian sol/ });
  const agent = await openConsole({ path: '/maintenance' });
  await agent.getByRole('button', { name: 'New maintenance' }).click();
  await agent.getByRole('combobox', { name: 'Currency' }).click();
  await agent.getByRole('option', { name: 'PEN' }).click();
  await submitDialog(agent, 'Set maintenance');

  await sandbox.request(depositCalls.sendDeposit, {
    body: { email, currency: 'PEN', amount: '50' },
  });
  await page.getByRole('button', { name: /Queued/ }).waitFor();
  await expect(solWallet).toContainText('100.00');

  await getWalletRow(agent, 'PEN').getByRole('button', { name: 'End' }).click();
  await submitDialog(agent, 'End maintenance');
  await expect(solWallet).toContainText('150.00');
});

test('an agent finds a holder, and freezes and unfreezes their wallets', async ({
  app,
  page,
  openConsole,
}) => {
  await app.openAsNewHolder({ fullName: 'Begoña Muestra' });
  const agent = await openConsole({ path: '/holders' });
  await agent.getByLabel('Search holders').fill('begona');
  await expect(agent.locator('tbody tr')).toHaveCount(1);
  await agent.getByRole('link', { name: 'Begoña Muestra' }).click();

  await agent.getByRole('button', { name: 'Freeze all' }).click();
  await submitDialog(agent, 'Freeze all');
  await expect(page.getByText('Frozen', { exact: true })).toHaveCount(5);

  await agent.getByRole('button', { name: 'Unfreeze all' }).click();
  await submitDialog(agent, 'Unfreeze all');
  await expect(page.getByText('Frozen', { exact: true })).toHaveCount(0);
});

test('editing the message of maintenance keeps its expected end', async ({
  openConsole,
  sandbox,
}) => {
  const { profileId } = await sandbox.createHolder();
  const agent = await openConsole({
    path: `/holders/${profileId}/show?tab=Restrictions`,
  });
  await getWalletRow(agent, 'EUR')
    .getByRole('button', { name: 'Maintenance' })
    .click();
  await agent.getByLabel('Expected end').fill('2099-03-04T10:30');
  await submitDialog(agent, 'Set maintenance');

  await agent.getByRole('button', { name: 'Edit', exact: true }).click();
  await agent.getByLabel('Message in English').fill('Nearly done.');
  await submitDialog(agent, 'Save');

  await expect(agent.getByRole('row', { name: 'Nearly done.' })).toContainText(
    '4 Mar 2099, 10:30',
  );
});
