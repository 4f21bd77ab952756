import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';
import { CONSOLE_TARGET } from './support/variants';

test('a holder’s tabs, a dialog and a receipt', async ({
  openConsole,
  createPageCapture,
}) => {
  const { email, fullName } = SAMPLE_ACCOUNTS.lucia;
  const admin = await openConsole({ role: 'admin', path: '/holders' });
  const capture = createPageCapture(admin, CONSOLE_TARGET);
  await admin.getByLabel('Search holders').fill(email);
  await admin.locator('tbody tr:only-child').waitFor();
  await capture('search');
  await admin.getByRole('link', { name: fullName }).click();
  for (const name of [
    'Cards',
    'Tickets',
    'Identity',
    'Restrictions',
    'Transactions',
  ]) {
    await admin.getByRole('tab', { name }).click();
    await capture(name);
  }
  await admin.getByRole('button', { name: 'Freeze all' }).click();
  await capture('freeze-dialog');
  await admin.getByRole('button', { name: 'Cancel' }).click();
  await admin.getByRole('cell', { name: 'Marta Ejemplo' }).first().click();
  await capture('receipt');
});
