import { randomUUID } from 'node:crypto';
import { buildStatement } from '../../dev/bankMessages';
import { deriveIban } from '../../dev/sandbox/accountNumbers';
import { fetchWallets } from '../server/moneyRequests';
import { submitDialog } from './support/consoleSteps';
import { expect, test } from './support/test';

async function chooseFile(agent, buffer) {
  await agent.getByRole('button', { name: 'Upload a file' }).click();
  await agent
    .getByLabel('Bank file', { exact: true })
    .setInputFiles({ name: 'statement.xml', mimeType: 'text/xml', buffer });
  await expect(agent.getByRole('dialog')).toContainText('statement.xml');
}

/** Approves the request for the record whose page `agent` has open. */
async function approveRequest(approver, agent) {
  const heading = agent.getByRole('heading', {
    level: 1,
    name: /\w{4}-\w{4}$/,
  });
  const reference = (await heading.innerText()).split(' ').at(-1);
  await approver.reload();
  await approver
    .getByRole('row', { name: reference })
    .getByRole('button', { name: 'Approve' })
    .click();
  await submitDialog(approver, 'Approve');
}

test('two agents import a statement and assign its unmatched credit', async ({
  openConsole,
  sandbox,
}) => {
  const holder = await sandbox.createHolder();
  const bankReference = randomUUID().slice(0, 8);
  const debtorName = `Sender ${bankReference}`;
  const agent = await openConsole({ path: '/bank-files' });
  const approver = await openConsole({ path: '/approvals' });

  await chooseFile(
    agent,
    buildStatement({
      id: bankReference,
      iban: deriveIban('collection'),
      closingBalance: '1340.00',
      entries: [
        {
          amount: '340.00',
          bankReference,
          debtorName,
          debtorIban: deriveIban(debtorName),
          remittance: 'Rent',
        },
      ],
    }),
  );
  await submitDialog(agent, 'Request approval');
  await approveRequest(approver, agent);

  await agent.getByRole('link', { name: 'Open unmatched money' }).click();
  await agent.getByRole('cell', { name: debtorName }).click();
  await agent.getByRole('button', { name: 'Assign to a holder' }).click();
  await agent.getByRole('combobox', { name: 'Holder' }).fill(holder.email);
  await agent.getByRole('option', { name: holder.email }).click();
  await submitDialog(agent, 'Request approval');
  await approveRequest(approver, agent);

  expect((await fetchWallets(holder)).EUR.balance).toBe('340.00');
});

test('a file that is not a bank message is refused with the cause', async ({
  openConsole,
}) => {
  const agent = await openConsole({ path: '/bank-files' });
  await chooseFile(agent, Buffer.from('<invoice/>'));
  await agent.getByRole('button', { name: 'Request approval' }).click();
  await expect(agent.getByRole('dialog').getByRole('alert')).toContainText(
    'exactly one camt.053',
  );
});
