import { ibanRoutes } from '@orilla/contract/iban';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import { buildPath } from '@orilla/contract/route';
import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { staffCalls } from '../../dev/sandbox/staff/contract';
import { submitIdentityCheck } from '../server/identityRequests';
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

test('a rejected identity check', async ({
  app,
  request,
  sandbox,
  urls,
  user,
  capture,
}) => {
  const holder = await sandbox.createHolder();
  const { id } = await submitIdentityCheck(holder);
  const { cookie } = await sandbox.request(staffCalls.signInStaff);
  await request.post(urls.api + buildPath(staffKycRoutes.decideCheck, { id }), {
    headers: { cookie },
    data: { status: 'rejected', reason: 'details_mismatch' },
    failOnStatusCode: true,
  });
  await app.openAs(holder);
  await user.pressRow('identity:title');
  await user.waitForText('identity:rejected.title');
  await capture('rejected');
  await app.setPhone({ cameraPermission: 'blocked' });
  await user.press('identity:intro.resubmit');
  await capture('camera-blocked');
});

test('a requested IBAN', async ({ app, page, user, capture }) => {
  await app.openAsNewHolder({ kycStatus: 'approved' });
  await user.pressRow('tabs:Account', 'iban:title');
  await user.press('identity:location.consent');
  await capture('iban-ready');
  // The sandbox issues the IBAN in two seconds, so every read repeats the first response.
  let response;
  await page.route(`**/api${ibanRoutes.getIban.path}`, async route => {
    if (route.request().method() !== 'GET') {
      return route.continue();
    }
    response ??= route.fetch();
    return route.fulfill({ response: await response });
  });
  await user.press('iban:activate');
  await user.waitForText('iban:requested.title');
  await capture('iban-requested');
});
