import { payoutCalls } from '../../dev/sandbox/payouts/contract';
import { createPendingTransfer } from './support/createPendingTransfer';
import { getButton } from './support/moneySteps';
import { openSharedLink } from './support/openSharedLink';
import { expect, test } from './support/test';

test('a tracking link follows a transfer until it is revoked', async ({
  app,
  page,
  sandbox,
}) => {
  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  const transfer = await createPendingTransfer(sandbox, holder);
  await app.openAs(holder);
  await getButton(page, /^Mamá/).click();

  const trackingPage = await openSharedLink(page, 'Share tracking link');
  await expect(trackingPage.getByRole('status')).toHaveText('On its way');
  await expect(trackingPage.getByText(transfer.reference)).toBeVisible();

  await sandbox.request(payoutCalls.settlePayout, {
    params: { id: transfer.id },
    body: { status: 'completed' },
  });
  await expect(page.getByText('Sent to Mamá')).toBeVisible();
  await trackingPage.getByRole('link', { name: 'Check again' }).click();
  await expect(trackingPage.getByRole('status')).toHaveText('Delivered');

  await getButton(page, /^Turn off tracking link/).click();
  await getButton(page, 'Turn off link').click();
  await expect(page.getByText('Turn off tracking link')).toBeHidden();
  await trackingPage.reload();
  await expect(trackingPage.getByRole('heading')).toHaveText(
    'This link isn’t available',
  );
});
