import { depositRoutes } from '@orilla/contract/deposits';
import { paymentRequestRoutes } from '@orilla/contract/paymentRequests';
import { expect, test } from './support/test';

test('the request page copies the IBAN without its spaces', async ({
  page,
  sandbox,
}) => {
  const { request } = await sandbox.createHolder();
  const { url } = await request(paymentRequestRoutes.createPaymentRequest, {
    body: { currency: 'EUR', amount: '42.50' },
  });
  const { iban } = await request(depositRoutes.getDepositInstructions, {
    query: { currency: 'EUR' },
  });
  await page.goto(url);
  const copyButton = page
    .locator('dl > div', { hasText: 'IBAN' })
    .getByRole('button');

  await copyButton.click();

  await expect(copyButton).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(iban);
});
