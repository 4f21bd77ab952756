import { authRoutes } from '@orilla/contract/auth';
import { createJsonClient } from '../../dev/createJsonClient';
import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { SANDBOX_PIN } from '../../dev/sandbox/accounts/contract';
import { pressKeys } from './support/createAppDriver';
import { submitIdentityCheck } from './support/submitIdentityCheck';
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

test('money sent from the page appears in the framed app', async ({
  page,
  app,
  urls,
}) => {
  await app.openAsNewHolder();
  await expect(page.getByText('Make your first deposit')).toBeVisible();
  await page.goto(urls.sandbox);
  const framedApp = page.getByTitle('Orilla app').contentFrame();
  await pressKeys(framedApp.locator('body'), SANDBOX_PIN);

  await page.getByLabel('Amount').fill('125.5');
  await page.getByRole('button', { name: 'Send EUR' }).click();

  await expect(framedApp.getByRole('button', { name: /^Euro/ })).toContainText(
    '€125.50',
  );
});

test('the page says why it refused a deposit', async ({
  page,
  sandbox,
  urls,
}) => {
  await sandbox.createHolder();
  await page.goto(urls.sandbox);

  await page.getByLabel('Amount').fill('1.005');
  await page.getByRole('button', { name: 'Send EUR' }).click();

  await expect(page.getByRole('alert')).toContainText(
    'at most 2 decimal places',
  );
});

test('a sample account opens in one click', async ({ page, sandbox, urls }) => {
  // Only the development database already has the samples.
  if (!process.env.DEV_PORT) {
    await sandbox.createHolder(SAMPLE_ACCOUNTS.lucia);
  }
  await page.goto(urls.sandbox);

  await page.getByRole('button', { name: 'Open the app as Lucía' }).click();

  const framedApp = page.getByTitle('Orilla app').contentFrame();
  await expect(framedApp.getByText('Hi, Lucía')).toBeVisible();
});

test('a pending identity check opens in the console', async ({
  page,
  sandbox,
  urls,
}) => {
  await submitIdentityCheck(
    await sandbox.createHolder({ fullName: 'Irene Prueba' }),
  );
  await page.goto(urls.sandbox);
  // The page links to the console's development server, which tests don't start.
  await page
    .context()
    .route(
      '**/console/',
      route =>
        route.fulfill({ status: 302, headers: { location: urls.console } }),
      { times: 1 },
    );

  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Review it' }).click();
  const agent = await popup;
  await agent.getByRole('radio', { name: 'Approve' }).check();
  await agent.keyboard.press('Enter');

  await expect(agent.getByText('Decision on Irene Prueba saved')).toBeVisible();
});
