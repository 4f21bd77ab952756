import { authRoutes } from '@orilla/contract/auth';
import { createJsonClient } from '../../dev/createJsonClient';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

test('the inbox copies a mailed code', async ({ page, sandbox, urls }) => {
  const { email } = await sandbox.createHolder();
  await page.goto(urls.sandbox);

  await createJsonClient(urls.api).request(authRoutes.requestCode, {
    body: { email },
  });
  const code = await sandbox.readCode(email);
  await page.getByRole('button', { name: `Copy ${code}` }).click();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});
