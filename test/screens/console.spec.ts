import { SAMPLE_AGENT } from '../../dev/samples/sampleStaff';
import { submitDialog } from '../browser/support/consoleSteps';
import { test } from './support/consoleTest';
import { PAGE_TARGET } from './support/variants';

test('the front page and the lists', async ({ openStaffPage }) => {
  const { page, capture, captureDialog } = await openStaffPage();
  await capture('overview');
  for (const name of ['identity', 'holders', 'audit-log', 'maintenance']) {
    await page.goto(`#/${name}`);
    await capture(name);
  }
  await captureDialog('New maintenance', 'maintenance');
});

test('a ticket', async ({ openStaffPage }) => {
  const { page, capture } = await openStaffPage({ path: '/tickets' });
  await capture('tickets');
  await page.locator('tbody tr').first().locator('td').last().click();
  await capture('ticket');
});

test('a price that needs approval', async ({ openStaffPage }) => {
  const { page, capture, captureDialog } = await openStaffPage({
    path: '/treasury',
  });
  await captureDialog('Record trade', 'trade');
  await page.getByRole('button', { name: 'Set price' }).first().click();
  await page.getByRole('textbox', { name: 'ARS per euro' }).fill('2000');
  await capture('price-dialog');
  await submitDialog(page, 'Set price');
  await capture('treasury');

  const agent = await openStaffPage({ ...SAMPLE_AGENT, path: '/approvals' });
  await agent.capture('approvals');
  await agent.captureDialog('Approve', 'approval');
});

test('on a phone', async ({ openConsole, createPageCapture }) => {
  const page = await openConsole(SAMPLE_AGENT);
  const capture = createPageCapture(page, PAGE_TARGET);
  await page.getByText('Money in').waitFor();
  await capture('phone-overview');
  await page.goto('#/tickets');
  await capture('phone-tickets');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await capture('phone-menu');
});
