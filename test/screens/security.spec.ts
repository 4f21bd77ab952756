import { test } from './support/test';

test('security settings', async ({ app, user, capture }) => {
  await app.openAsNewHolder();
  await user.pressRow('tabs:Account', 'security:title');
  await capture('security');
  await user.pressRow('security:changePin.action');
  await capture('change-pin');
  await user.pressRow('back', 'security:devices.title');
  await capture('devices');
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
  user,
  capture,
}) => {
  await app.openAsNewHolder();
  await user.waitForText('home:total.label');
  await page.reload();
  await user.waitForText('auth:unlock.title');
  await capture('unlock');
  await app.pressKeys('000000');
  await capture('unlock-wrong-pin');
  await user.press('auth:help.link');
  await capture('access-help');
  await user.pressRow('security:reset.action');
  await capture('reset-pin');
});
