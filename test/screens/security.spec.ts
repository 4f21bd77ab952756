import { accountCalls } from '../../dev/sandbox/accounts/contract';
import { NEW_PIN } from '../browser/support/securitySteps';
import { test } from './support/test';

test('security settings', async ({ app, sandbox, user, capture }) => {
  const { email } = await app.openAsNewHolder();
  await sandbox.request(accountCalls.createSession, { body: { email } });
  await user.pressRow('tabs:Account', 'security:title');
  await capture('security');
  await user.pressRow('security:changePin.action');
  await capture('change-pin');
  await user.pressRow('back', 'security:devices.title');
  await capture('devices');
  await user.press('security:devices.signOutOthers');
  await capture('sign-out-devices-sheet');
  await user.press('close');
  await user.pressRow('back', 'security:lockCode.title');
  await capture('lock-code-intro');
  await user.press('security:lockCode.create');
  await app.enterPin();
  await user.waitForText('security:lockCode.saveTitle');
  await capture('lock-code');
  await user.pressRow('security:lockCode.saved', 'security:log.title');
  await capture('log');
});

test('the app lock and the ways back in', async ({
  app,
  page,
  sandbox,
  t,
  user,
  capture,
}) => {
  const { email, phone } = await app.openAsNewHolder();
  await user.waitForText('home:total.label');
  await page.reload();
  await user.waitForText('auth:unlock.title');
  await capture('unlock');
  await app.pressKeys('000000');
  await capture('unlock-wrong-pin');
  await user.press('auth:help.link');
  await capture('access-help');
  await user.pressRow('cards:freezeAll.action');
  await capture('freeze-cards-sheet');
  await user.pressRow('close', 'security:reset.action');
  await capture('reset-pin');
  for (const [channel, recipient] of Object.entries({
    mail: email,
    sms: phone,
  })) {
    await user.press(`security:reset.${channel}.send`);
    await user.fillField('auth:code.label', await sandbox.readCode(recipient));
  }
  for (const step of ['choose', 'repeat']) {
    await page
      .getByRole('heading', { name: t(`auth:newPin.${step}`) })
      .waitFor();
    await app.pressKeys(NEW_PIN);
  }
  await user.waitForText('security:reset.sentTitle');
  await capture('reset-pin-sent');
  await app.restart();
  await user.waitForText('security:pending.pinReset.title');
  await capture('reset-pin-on-home');
});

test('a locked PIN', async ({ app, page, user, capture }) => {
  await app.openAsNewHolder();
  await user.waitForText('home:total.label');
  await page.reload();
  await user.waitForText('auth:unlock.title');
  await app.pressKeys('000000'.repeat(5));
  await user.waitForText('auth:pin.locked');
  await capture('pin-locked');
});
