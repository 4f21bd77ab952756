import { payoutCalls } from '../../dev/sandbox/payouts/contract';
import { openMenuItem, submitDialog } from './support/consoleSteps';
import { createPendingTransfer } from './support/createPendingTransfer';
import { expect, test } from './support/test';

async function approveRequest(openConsole, evidence) {
  const approver = await openConsole({ path: '/approvals' });
  await approver
    .getByRole('row', { name: evidence })
    .getByRole('button', { name: 'Approve' })
    .click();
  await submitDialog(approver, 'Approve');
}

async function requestApproval(agent, evidence) {
  await agent.getByLabel('Evidence').fill(evidence);
  await submitDialog(agent, 'Request approval');
}

test('an overdue payment is settled by two staff members', async ({
  sandbox,
  openConsole,
}) => {
  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  const { id, reference } = await createPendingTransfer(sandbox, holder);
  await sandbox.request(payoutCalls.makeOverdue, { params: { id } });

  const agent = await openConsole({ path: '/stuck-payments' });
  await agent.getByRole('link', { name: reference }).click();
  await agent.getByRole('button', { name: 'Ask again' }).click();
  const history = agent.getByRole('region', { name: 'History' });
  await expect(history).toContainText('Staff asked the rail again');

  await agent.getByRole('button', { name: 'Settle by hand' }).click();
  await agent.getByRole('radio', { name: /^Not paid/ }).check();
  await requestApproval(agent, 'Partner case 481');
  await approveRequest(openConsole, 'Partner case 481');
  await expect(history).toContainText('Failed, and the hold was released');
});

test('an approved correction changes a wallet', async ({
  sandbox,
  openConsole,
}) => {
  const holder = await sandbox.createHolder({ balances: { EUR: '100' } });
  const agent = await openConsole({
    path: `/holders/${holder.profileId}/show`,
  });
  await agent
    .getByRole('row', { name: '€100.00' })
    .getByRole('button', { name: 'Adjust' })
    .click();
  await agent.getByLabel('Amount in EUR').fill('12,50');
  await requestApproval(agent, 'Goodwill, ticket 7');
  await approveRequest(openConsole, 'Goodwill, ticket 7');
  await agent.reload();
  await expect(agent.getByRole('row', { name: '€112.50' })).toBeVisible();
});

test('a reconciliation shows that the books match the sandbox', async ({
  sandbox,
  openConsole,
}) => {
  await sandbox.createHolder({ balances: { PEN: '250', USDC: '40' } });
  const agent = await openConsole();
  await openMenuItem(agent, 'Reconciliation');
  await agent.getByRole('button', { name: 'Reconcile now' }).click();
  await expect(agent.getByRole('row', { name: /^Peru/ })).toContainText(
    'Matches',
  );
});
