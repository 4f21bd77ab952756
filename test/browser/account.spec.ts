import { pinResetRoutes } from '@orilla/contract/pinReset';
import { profileRoutes } from '@orilla/contract/profile';
import { securityRoutes } from '@orilla/contract/security';
import { getButton, getVisibleText } from './support/moneySteps';
import {
  chooseNewPin,
  enterCode,
  getHeading,
  NEW_PIN,
  openAccountRows,
} from './support/securitySteps';
import { expect, test } from './support/test';

test('the display currency changes the total on Home', async ({
  page,
  app,
}) => {
  await app.openAsNewHolder({ balances: { PEN: '40' } });

  await openAccountRows(page, 'Display currency');
  await page.getByRole('radio', { name: /^PEN/ }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getVisibleText(page, /in PEN/)).toBeVisible();
});

test('a tap on the title of a switch toggles it', async ({ page, app }) => {
  await app.openAsNewHolder();
  await openAccountRows(page);

  // The title passes its taps to the target beneath it.
  await page.getByText('Hide balances').click({ force: true });

  await expect(
    page.getByRole('switch', { name: 'Hide balances' }),
  ).toBeChecked();
});

test('location consent can be withdrawn', async ({ page, app, sandbox }) => {
  const holder = await sandbox.createHolder();
  await holder.request(profileRoutes.updateProfile, {
    body: { locationConsent: true },
  });
  await app.openAs(holder);
  await openAccountRows(page, 'Privacy');

  await page.getByRole('switch').click();

  await expect(page.getByRole('switch')).not.toBeChecked();
  expect(await holder.request(profileRoutes.getProfile, {})).toMatchObject({
    locationConsent: false,
  });
});

test('the phone number changes with the PIN and a code', async ({
  page,
  app,
  sandbox,
}) => {
  await app.openAsNewHolder();
  await openAccountRows(page, 'Personal details', 'Change phone number');

  await page.getByLabel('Mobile number').fill('+34 655 01 02 03');
  await getButton(page, 'Send code').click();
  await app.enterPin();
  await enterCode(page, sandbox, '+34655010203');

  await expect(getButton(page, /^Change phone number/)).toContainText(
    /655\s01\s02\s03/,
  );
});

test('a changed PIN unlocks the app offline', async ({ page, app }) => {
  const { pin } = await app.openAsNewHolder();
  await openAccountRows(page, 'Security', 'Change PIN');
  await app.pressKeys(pin);
  await chooseNewPin(page, app);
  await expect(getVisibleText(page, 'PIN changed')).toBeVisible();

  await app.setPhone({ isOffline: true });
  await expect(getVisibleText(page, 'Connect to the internet')).toBeVisible();
  await app.restart(NEW_PIN);

  await expect(getHeading(page, /^Hi, /)).toBeVisible();
});

test('another device is signed out from the list, and the log shows it', async ({
  page,
  app,
}) => {
  const otherDevice = await app.openAsNewHolder();
  await openAccountRows(page, 'Security', 'Devices');

  await getButton(page, 'Sign out Unknown device').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(getButton(page, 'Sign out all other devices')).toBeHidden();
  await expect(
    otherDevice.request(profileRoutes.getProfile, {}),
  ).rejects.toThrow();
  await getButton(page, 'Back').click();
  await getButton(page, /^Security log/).click();
  await expect(
    getVisibleText(page, 'Signed out from another device'),
  ).toBeVisible();
});

test('a device that is signed out remotely returns to Welcome at once', async ({
  page,
  app,
}) => {
  const otherDevice = await app.openAsNewHolder();
  await expect(getHeading(page, /^Hi, /)).toBeVisible();

  await otherDevice.request(securityRoutes.signOutOtherDevices, {});

  await expect(getButton(page, 'Continue with email')).toBeVisible();
});

test('Home warns of a PIN reset, which the PIN cancels', async ({
  page,
  app,
  sandbox,
}) => {
  const { request, email, phone } = await app.openAsNewHolder();
  async function fetchProof(channel: 'mail' | 'sms', recipient: string) {
    await request(pinResetRoutes.requestCode, { body: { channel } });
    const code = await sandbox.readCode(recipient);
    return (
      await request(pinResetRoutes.verifyCode, { body: { channel, code } })
    ).proof;
  }
  await request(pinResetRoutes.requestReset, {
    body: {
      emailProof: await fetchProof('mail', email),
      phoneProof: await fetchProof('sms', phone),
      newPin: NEW_PIN,
    },
  });

  await getButton(page, 'Cancel the reset').click();
  await app.enterPin();

  await expect(page.getByText('Your PIN is about to be reset')).toBeHidden();
  expect(await request(securityRoutes.getPendingChanges, {})).toMatchObject({
    pinResetAt: null,
  });
});
