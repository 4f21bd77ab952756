import { rateCalls } from '../../dev/sandbox/rates/contract';
import { openMenuItem, submitDialog } from './support/consoleSteps';
import { expect, test } from './support/test';

function getPesoCard(page) {
  return page.getByRole('region', { name: 'ARS per euro' });
}

async function typePrice(page, text) {
  await getPesoCard(page).getByRole('button', { name: 'Set price' }).click();
  await page.getByRole('textbox', { name: 'ARS per euro' }).fill(text);
}

test.beforeEach(({ sandbox }) =>
  sandbox.request(rateCalls.pinRates, { body: { ARS: '1500' } }),
);

test('a price typed with a decimal comma takes effect', async ({
  openConsole,
}) => {
  const agent = await openConsole({ path: '/treasury' });
  await typePrice(agent, '1.500,50');
  await submitDialog(agent, 'Set price');
  await expect(getPesoCard(agent)).toContainText('1,500.50');
});

test('an ambiguous price shows both readings', async ({ openConsole }) => {
  const agent = await openConsole({ path: '/treasury' });
  await typePrice(agent, '1.520');
  await agent.keyboard.press('Enter');
  await expect(agent.getByRole('dialog')).toContainText('Write 1.52 or 1520');
});

test('a large move takes effect when a second agent approves it', async ({
  openConsole,
}) => {
  const agent = await openConsole({ path: '/treasury' });
  await typePrice(agent, '1650');
  await submitDialog(agent, 'Set price');
  await expect(agent.getByText('Not in force yet')).toBeVisible();

  const approver = await openConsole();
  await approver
    .getByRole('link', { name: 'Waiting for a second approval' })
    .click();
  await approver.getByRole('button', { name: 'Approve' }).click();
  await submitDialog(approver, 'Approve');
  await openMenuItem(approver, 'Treasury');
  await expect(getPesoCard(approver)).toContainText('1,650.00');
});
