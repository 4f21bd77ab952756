import { recoveryRoutes } from '@orilla/contract/recovery';
import { drawSpecimens } from '../../dev/samples/drawSpecimens';
import { submitDialog } from '../browser/support/consoleSteps';
import { NEW_PIN } from '../browser/support/securitySteps';
import {
  PASSPORT,
  submitIdentityCheck,
} from '../browser/support/submitIdentityCheck';
import { test } from './support/consoleTest';

const NEW_EMAIL = 'irene.new@example.com';

async function submitRecovery(
  sandbox,
  { request, email: accountEmail, phone },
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
    files: await drawSpecimens(PASSPORT),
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
  const check = await submitIdentityCheck(holder);
  const checkPath = `/identity/${check.id}/show`;
  const { page, capture } = await openStaffPage({ path: checkPath });
  await page.getByRole('radio', { name: 'Approve' }).check();
  await capture('check');
  await page.keyboard.press('Enter');
  await page.waitForURL(url => !url.hash.includes(check.id));
  await page.goto(`#${checkPath}`);
  await capture('check-decided');

  await submitRecovery(sandbox, holder);
  await page.goto('#/recoveries');
  await capture('queue');
  await page.getByRole('link', { name: holder.email }).click();
  await capture('review');
  await page.getByRole('button', { name: 'Approve' }).click();
  await capture('approve-dialog');
  await submitDialog(page, 'Approve');
  await capture('approved');
});
