import { randomUUID } from 'node:crypto';
import jsQR from 'jsqr';
import { URI } from 'otpauth';
import sharp from 'sharp';
import { SAMPLE_STAFF } from '../../dev/samples/sampleStaff';
import { staffCalls } from '../../dev/sandbox/staff/contract';
import { submitDialog } from './support/consoleSteps';
import { expect, test } from './support/test';

async function decodeQrCode(image) {
  const { data, info } = await sharp(await image.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

async function submitField(page, label, value) {
  await page.getByLabel(label).fill(value);
  await page.keyboard.press('Enter');
}

async function inviteAgent(admin) {
  const email = `${randomUUID()}@staff.example`;
  await admin.getByRole('button', { name: 'Add staff member' }).click();
  await admin.getByLabel('Full name').fill('Eva Prueba');
  await admin.getByLabel('Work e-mail').fill(email);
  await submitDialog(admin, 'Create link');
  return email;
}

test('an invited agent enrols by QR code and signs in with both codes', async ({
  page,
  openConsole,
  sandbox,
}) => {
  const admin = await openConsole({ role: 'admin', path: '/staff' });
  const email = await inviteAgent(admin);

  await page.goto(await admin.getByLabel('Enrolment link').inputValue());
  const authenticator = URI.parse(
    await decodeQrCode(page.getByAltText('QR code')),
  );
  await page.getByRole('link', { name: 'Continue to sign in' }).click();
  await submitField(page, 'Work e-mail', email);
  await submitField(page, 'E-mailed code', await sandbox.readCode(email));
  await submitField(page, 'Authenticator code', authenticator.generate());

  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});

test('a second admin vouches for a new member', async ({ openConsole }) => {
  const sponsor = await openConsole({ role: 'admin', path: '/staff' });
  const email = await inviteAgent(sponsor);

  const admin = await openConsole({ role: 'admin', path: '/staff' });
  const row = admin.getByRole('row', { name: email });
  await row.getByRole('button', { name: 'Vouch' }).click();
  await submitDialog(admin, 'Vouch');

  await expect(row.getByRole('cell', { name: 'Yes' })).toBeVisible();
});

test('staff stay signed in while the server is unreachable', async ({
  openConsole,
}) => {
  const agent = await openConsole({ path: '/audit-log' });
  await agent.route('**/staff/**', route => route.abort());
  await agent.reload();
  await expect(agent.getByRole('alert')).toContainText('did not answer');

  await agent.unrouteAll();
  await agent.getByRole('button', { name: 'Try again' }).click();

  await expect(agent.getByRole('table')).toBeVisible();
});

test('an agent has no Staff page in the menu', async ({ openConsole }) => {
  const menu = (await openConsole()).getByRole('navigation');
  await expect(menu).toContainText('Audit log');
  await expect(menu).not.toContainText('Staff');
});

test('after signing out, a console address opens the sign-in page', async ({
  openConsole,
}) => {
  const agent = await openConsole();
  await agent.getByRole('button', { name: 'Sign out' }).click();
  await agent.getByLabel('Work e-mail').waitFor();

  await agent.goto('#/holders');
  await expect(agent).toHaveURL(/#\/login$/);
});

test('the console loads without an outside request or a policy violation', async ({
  openConsole,
  urls,
}) => {
  const agent = await openConsole();
  const origins = new Set();
  const errors = [];
  agent.on('request', request => origins.add(new URL(request.url()).origin));
  agent.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );

  await agent.reload();
  await agent.getByText('Money in').waitFor();

  expect([...origins]).toEqual([new URL(urls.console).origin]);
  expect(errors).toEqual([]);
});

test("the sandbox page shows the sample admin's authenticator code", async ({
  page,
  sandbox,
  urls,
}) => {
  await sandbox.request(staffCalls.signInStaff, { body: SAMPLE_STAFF[0] });
  await page.goto(urls.sandbox);
  await expect(page.getByLabel('Operations console')).toContainText(
    /Authenticator \d{6}/,
  );
});
