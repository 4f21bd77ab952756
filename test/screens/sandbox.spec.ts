import { authRoutes } from '@orilla/contract/auth';
import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { createPendingTransfer } from '../browser/support/createPendingTransfer';
import { submitIdentityCheck } from '../browser/support/submitIdentityCheck';
import { test } from './support/test';
import { CONSOLE_TARGET } from './support/variants';

const CLOSED_PANELS = {
  payees: 'Accounts to send to',
  bills: 'Bills and top-ups',
  phone: 'Phone',
  rates: 'Rates',
};

test('the sandbox page', async ({ page, sandbox, urls, createPageCapture }) => {
  const capture = createPageCapture(page, CONSOLE_TARGET);
  const holderSelect = page.getByLabel('Play the banks and networks for');
  async function openPanel(name: string) {
    const heading = page.getByRole('heading', { name, exact: true });
    await heading.click();
    await heading.evaluate(element => element.scrollIntoView());
  }

  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  await createPendingTransfer(sandbox, holder);
  await submitIdentityCheck(holder);
  await holder.request(authRoutes.requestCode, {
    body: { email: holder.email },
  });
  await page.goto(urls.sandbox);
  await page
    .getByTitle('Orilla app')
    .contentFrame()
    .getByText('Continue with email')
    .waitFor();
  await holderSelect.selectOption(holder.email);
  await capture('pending');

  await page.getByRole('button', { name: 'Open the app as Lucía' }).click();
  await holderSelect.selectOption(SAMPLE_ACCOUNTS.lucia.email);
  await openPanel('Pay with the card');
  await capture('cards');
  for (const [name, title] of Object.entries(CLOSED_PANELS)) {
    await openPanel(title);
    await capture(name);
  }
});
