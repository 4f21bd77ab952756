import { submitDialog } from '../browser/support/consoleSteps';
import { test } from './support/consoleTest';

const EMAIL = 'eva@staff.example';

test('from an invitation to a vouched-for member', async ({
  sandbox,
  openStaffPage,
}) => {
  const { page, capture, captureDialog } = await openStaffPage({
    path: '/staff',
  });
  async function submitField(label: string, value: string) {
    await page.getByLabel(label).fill(value);
    await page.keyboard.press('Enter');
  }

  await captureDialog('Reset authenticator', 'reset');
  await page.getByRole('button', { name: 'Add staff member' }).click();
  await submitField('Full name', 'Eva Prueba');
  await capture('add-dialog');
  await page.getByLabel('Work e-mail').fill(EMAIL);
  await submitDialog(page, 'Create link');
  await capture('link-dialog');

  await page.goto(await page.getByLabel('Enrolment link').inputValue());
  await capture('enrolment');
  await page.goto('#/enrol/expired');
  await capture('enrolment-expired');

  await page.goto('#/login');
  await capture('sign-in');
  await submitField('Work e-mail', EMAIL);
  await capture('sign-in-code');
  await submitField('E-mailed code', await sandbox.readCode(EMAIL));
  await submitField('Authenticator code', '000000');
  await capture('sign-in-refused');

  const otherAdmin = await openStaffPage({
    email: 'carla@staff.example',
    fullName: 'Carla Muestra',
    role: 'admin',
    path: '/staff',
  });
  await otherAdmin.capture('staff');
  await otherAdmin.captureDialog('Vouch', 'vouch');
});
