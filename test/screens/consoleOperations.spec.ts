import { payoutCalls } from '../../dev/sandbox/payouts/contract';
import { createPendingTransfer } from '../browser/support/createPendingTransfer';
import { test } from './support/test';
import { CONSOLE_TARGET } from './support/variants';

test('each queue of money, with one record', async ({
  sandbox,
  openConsole,
  createPageCapture,
}) => {
  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  const { id } = await createPendingTransfer(sandbox, holder);
  await sandbox.request(payoutCalls.makeOverdue, { params: { id } });
  const agent = await openConsole();
  const capture = createPageCapture(agent, CONSOLE_TARGET);

  for (const name of ['stuck-payments', 'suspense', 'bank-files']) {
    await agent.getByRole('navigation').locator(`a[href="#/${name}"]`).click();
    await capture(name);
    await agent.locator('tbody td').last().click();
    await capture(`${name}-record`);
  }
});
