import { test } from './support/test';
import { CONSOLE_TARGET } from './support/variants';

const PAGES = [
  'approvals',
  'recoveries',
  'reconciliation',
  'treasury',
  'maintenance',
  'audit-log',
  'staff',
];
const PAGES_WITH_RECORDS = ['identity', 'tickets', 'holders'];

test('sign-in', async ({ page, urls, createPageCapture }) => {
  const capture = createPageCapture(page, CONSOLE_TARGET);
  await page.goto(urls.console);
  await page.getByRole('textbox').first().waitFor();
  await capture('sign-in');
});

test('each page', async ({ openConsole, createPageCapture }) => {
  const admin = await openConsole({ role: 'admin' });
  const capture = createPageCapture(admin, CONSOLE_TARGET);
  await admin.getByRole('heading', { level: 1 }).waitFor();
  await capture('overview');
  for (const name of PAGES) {
    await admin.goto(`#/${name}`);
    await capture(name);
  }
  for (const name of PAGES_WITH_RECORDS) {
    await admin.goto(`#/${name}`);
    await capture(name);
    await admin.locator('tbody td').last().click();
    await capture(`${name}-record`);
  }
});
