import { randomInt, randomUUID } from 'node:crypto';
import { SANDBOX_PIN } from '../../dev/sandbox/accounts/contract';
import { test } from './support/test';

test('from Welcome to an empty account', async ({
  app,
  page,
  sandbox,
  user,
  capture,
}) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const phone = `+34655${randomInt(100_000, 999_999)}`;
  await page.goto('/');
  await user.waitForText('auth:welcome.start');
  await capture('welcome');
  for (const slideNumber of [2, 3]) {
    await user.press('auth:welcome.nextSlide');
    await capture(`welcome-${slideNumber}`);
  }
  await user.pressRow('account:language');
  await capture('language-sheet');
  await user.press('close', 'auth:welcome.start');
  await capture('email');
  await user.press('auth:code.send');
  await capture('email-invalid');
  await user.fillField('auth:signIn.email', email);
  await user.press('auth:code.send');
  await capture('code-sheet');
  await user.fillField('auth:code.label', await sandbox.readCode(email));

  await user.waitForText('onboarding:details.title');
  await capture('details');
  await user.press('continue');
  await capture('details-invalid');
  await user.fillField('onboarding:details.fullName', 'Ana Ejemplo');
  await user.pressRow('onboarding:details.birthDate');
  await page.locator('input[type=date]').fill('1994-03-12');
  await user.press(/^OK$/);
  await user.pressRow('onboarding:details.homeCountry');
  await capture('country-sheet');
  await user.press('close');
  for (const field of ['residenceCountry', 'homeCountry']) {
    await user.pressRow(`onboarding:details.${field}`);
    await page.getByRole('searchbox').fill('Argentina');
    await user.press(/Argentina/);
  }
  await user.press('continue');
  await capture('phone');
  await user.pressRow('onboarding:phone.callingCode');
  await capture('calling-code-sheet');
  await user.press('close');
  await user.fillField('onboarding:phone.number', phone);
  await user.press('auth:code.send');
  await user.fillField('auth:code.label', await sandbox.readCode(phone));

  await user.waitForText('onboarding:pin.choose.title');
  await capture('pin');
  await app.pressKeys(SANDBOX_PIN);
  await user.waitForText('onboarding:pin.repeat.title');
  await app.pressKeys(SANDBOX_PIN);
  await user.waitForText('auth:biometrics.decline');
  await capture('biometrics');
  await user.press('auth:biometrics.decline');
  await capture('home-empty');
});
