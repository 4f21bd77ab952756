import { NEW_PIN } from '../browser/support/securitySteps';
import { test } from './support/test';

test('from the PIN screen to a recovery request', async ({
  app,
  page,
  sandbox,
  user,
  capture,
}) => {
  const { email, phone } = await sandbox.createHolder();
  async function verifyContact(fieldKey: string, recipient: string) {
    await user.fillField(fieldKey, recipient);
    await user.press('auth:code.send');
    await user.fillField('auth:code.label', await sandbox.readCode(recipient));
  }

  await page.goto('/');
  await user.press('auth:welcome.start');
  await verifyContact('auth:signIn.email', email);
  await user.waitForText('auth:enterPin.title');
  await capture('enter-pin');
  await user.pressRow('auth:help.link', 'recovery:action');
  await capture('account');
  await user.fillField('recovery:account.label', email);
  await user.press(
    'continue',
    'identity:camera.takePhoto',
    'identity:crop.confirm',
  );
  await user.press('continue', 'identity:camera.takePhoto', 'continue');
  await capture('email');
  await verifyContact('auth:signIn.email', `new.${email}`);
  await verifyContact('onboarding:phone.number', phone);
  for (const step of ['choose', 'repeat']) {
    await user.waitForText(`auth:newPin.${step}`);
    await app.pressKeys(NEW_PIN);
  }
  await capture('review');
  await user.press('recovery:review.submit');
  await user.waitForText('recovery:sent.title');
  await capture('sent');
});
