import { kycRoutes } from '@orilla/contract/kyc';
import { recoveryRoutes } from '@orilla/contract/recovery';
import { drawSpecimens } from '../../dev/samples/drawSpecimens';
import { submitDialog } from '../browser/support/consoleSteps';
import { NEW_PIN } from '../browser/support/securitySteps';
import { test } from './support/consoleTest';

const PASSPORT = {
  fullName: 'Irene Prueba',
  birthDate: '1992-05-17',
  expiryDate: '2035-02-09',
};
const NEW_EMAIL = 'irene.new@example.com';

async function submitRecovery(
  sandbox,
  { request, email: accountEmail, phone },
  files,
) {
  const email = NEW_EMAIL;
  await request(recoveryRoutes.requestEmailCode, { body: { email } });
  const { proof: emailProof } = await request(recoveryRoutes.verifyEmailCode, {
    body: { email, code: await sandbox.readCode(email) },
  });
  await request(recoveryRoutes.requestPhoneCode, {
    body: { email, emailProof, phone },
  });
  const { proof: phoneProof } = await request(recoveryRoutes.verifyPhoneCode, {
    body: { email, phone, code: await sandbox.readCode(phone) },
  });
  await request(recoveryRoutes.submitRecovery, {
    body: {
      accountEmail,
      email,
      emailProof,
      phone,
      phoneProof,
      newPin: NEW_PIN,
    },
    files,
  });
}

test('an identity check, then a recovery of that account', async ({
  sandbox,
  openStaffPage,
}) => {
  const holder = await sandbox.createHolder({
    ...PASSPORT,
    email: 'irene@example.com',
  });
  const files = await drawSpecimens(PASSPORT);
  const check = await holder.request(kycRoutes.submitCheck, {
    body: {
      location: { latitude: 41.39, longitude: 2.17 },
      locationConsent: true,
    },
    files,
  });
  const checkPath = `/identity/${check.id}/show`;
  const { page, capture } = await openStaffPage({ path: checkPath });
  await page.getByRole('radio', { name: 'Approve' }).check();
  await capture('check');
  await page.keyboard.press('Enter');
  await page.waitForURL(url => !url.hash.includes(check.id));
  await page.goto(`#${checkPath}`);
  await capture('check-decided');

  await submitRecovery(sandbox, holder, files);
  await page.goto('#/recoveries');
  await capture('queue');
  await page.getByRole('link', { name: holder.email }).click();
  await capture('review');
  await page.getByRole('button', { name: 'Approve' }).click();
  await capture('approve-dialog');
  await submitDialog(page, 'Approve');
  await capture('approved');
});
