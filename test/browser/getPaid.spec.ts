import { usernameRoutes } from '@orilla/contract/usernames';
import { randomBytes } from 'node:crypto';
import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { rateCalls } from '../../dev/sandbox/rates/contract';
import { getButton, getVisibleText, readWallet } from './support/moneySteps';
import { openSharedLink } from './support/openSharedLink';
import { expect, test } from './support/test';

function generateUsername() {
  return `ana_${randomBytes(3).toString('hex')}`;
}

test('a request link turns paid when the money arrives', async ({
  app,
  page,
  sandbox,
}) => {
  const { email } = await app.openAsNewHolder();
  await getButton(page, 'Deposit').first().click();
  await getButton(page, /^Get paid/).click();
  await getButton(page, 'Request money').click();
  await app.pressKeys('42.50');
  await getButton(page, 'Continue').click();
  await page.getByLabel(/What’s it for/).fill('Dinner <b>& taxi');
  await getButton(page, 'Create link').click();

  const requestPage = await openSharedLink(page, 'Share');
  await expect(requestPage.getByRole('main')).toContainText(
    /€42\.50.*Dinner <b>& taxi.*Waiting for payment.*IBAN/s,
  );
  await expect(requestPage.getByAltText('QR code')).toBeVisible();

  await sandbox.request(depositCalls.sendDeposit, {
    body: { email, currency: 'EUR', amount: '42.50' },
  });

  await expect(getVisibleText(page, /^Paid$/)).toBeVisible();
  await requestPage.getByRole('link', { name: 'Español' }).click();
  await expect(requestPage.getByText('Pagada', { exact: true })).toBeVisible();
});

test('the holder reopens a request that an unrelated payment matched', async ({
  app,
  page,
  sandbox,
}) => {
  const { email } = await app.openAsNewHolder();
  await getButton(page, 'Deposit').first().click();
  await getButton(page, /^Get paid/).click();
  await getButton(page, 'Request money').click();
  await app.pressKeys('40');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Create link').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();
  await sandbox.request(depositCalls.sendDeposit, {
    body: { email, currency: 'EUR', amount: '40' },
  });

  await getButton(page, 'Not this payment?').click();
  await getButton(page, 'Reopen request').click();

  await expect(getButton(page, 'Copy link')).toBeVisible();
});

test('a chosen @name can be found by another holder', async ({
  app,
  page,
  sandbox,
}) => {
  const username = generateUsername();
  await app.openAsNewHolder({ fullName: 'Ana Ejemplo' });
  await getButton(page, 'Deposit').first().click();
  await getButton(page, /^Get paid/).click();
  await getButton(page, /^Choose your @name/).click();
  await page
    .getByRole('textbox', { name: 'Your @name' })
    .fill(`@${username.toUpperCase()}`);
  await getButton(page, 'Save').click();

  await expect(getButton(page, new RegExp(`^@${username}`))).toBeVisible();
  const sender = await sandbox.createHolder();
  expect(
    await sender.request(usernameRoutes.lookUpRecipient, {
      body: { username },
    }),
  ).toMatchObject({ shortName: 'Ana E.' });
});

test('money sent to an @name arrives at once', async ({
  app,
  page,
  sandbox,
}) => {
  const username = generateUsername();
  const receiver = await sandbox.createHolder({
    fullName: 'Ana Ejemplo',
    kycStatus: 'approved',
  });
  await receiver.request(usernameRoutes.setUsername, { body: { username } });
  await app.openAsNewHolder({ balances: { EUR: '100' } });

  await getButton(page, 'Send').click();
  await getButton(page, /^Send to an @name/).click();
  await page.getByRole('textbox', { name: 'Their @name' }).fill(username);
  await getButton(page, 'Continue').click();
  await app.pressKeys('25');
  await getButton(page, 'Continue').click();
  await expect(
    getVisibleText(page, `@${username} · Identity verified`),
  ).toBeVisible();
  await getButton(page, 'Confirm and send').click();
  await app.enterPin();

  await expect(getVisibleText(page, `Sent to @${username}`)).toBeVisible();
  expect(await readWallet(receiver, 'EUR')).toMatchObject({ balance: '25.00' });
});

test('half of incoming USDT is converted on arrival', async ({
  app,
  page,
  sandbox,
}) => {
  await sandbox.request(rateCalls.pinRates, { body: { USDT: '1.08' } });
  const holder = await app.openAsNewHolder();
  await getButton(page, 'Deposit').first().click();
  await getButton(page, /^USDT/).click();
  await getButton(page, /^On arrival/).click();
  await page.getByRole('radio', { name: 'EUR' }).click();
  await page.getByRole('radio', { name: '50%' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Convert 50% to EUR')).toBeVisible();

  await sandbox.request(depositCalls.sendDeposit, {
    body: { email: holder.email, currency: 'USDT', amount: '108' },
  });

  await expect
    .poll(() => readWallet(holder, 'EUR'))
    .toMatchObject({ balance: '50.00' });
});
