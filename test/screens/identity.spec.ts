import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';

test('an identity check', async ({ app, user, capture }) => {
  await app.openAsNewHolder();
  await user.pressRow('identity:verify');
  await capture('intro');
  await user.press('identity:intro.start');
  await capture('passport');
  await user.press('identity:camera.takePhoto', 'identity:crop.confirm');
  await capture('passport-taken');
  await user.press('continue');
  await capture('selfie');
  await user.press('identity:camera.takePhoto', 'continue');
  await capture('location');
  await user.press('identity:location.consent');
  await capture('review');
  await user.press('identity:review.submit');
  await user.waitForText('identity:pending.title');
  await capture('pending');
});

test('the IBAN checklist with unmet conditions', async ({
  app,
  user,
  capture,
}) => {
  await app.openAs(SAMPLE_ACCOUNTS.sofia);
  await user.pressRow('tabs:Account', 'iban:title');
  await capture('iban-checklist');
  await app.setPhone({ locationPermission: 'blocked' });
  await user.press('identity:location.consent');
  await capture('iban-location-blocked');
});

test('a verified holder', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.pressRow('tabs:Account', 'iban:title');
  await capture('iban-active');
  await user.pressRow('back', 'identity:title');
  await capture('approved');
});
