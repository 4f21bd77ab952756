import { securityCalls } from '../../dev/sandbox/security/contract';
import { getButton, getVisibleText } from './support/moneySteps';
import {
  chooseNewPin,
  enterCode,
  getHeading,
  NEW_PIN,
  openAccountRows,
} from './support/securitySteps';
import { signInByEmail } from './support/signUpSteps';
import { expect, test } from './support/test';

const NEW_PHONE = '+34655040506';

test('a holder locks the account without the phone and recovers it', async ({
  page,
  app,
  sandbox,
  urls,
  openConsole,
}) => {
  test.slow();
  const holder = await app.openAsNewHolder({ balances: { EUR: '250' } });
  const newEmail = `new.${holder.email}`;

  const lockCode = await test.step('save a lock code', async () => {
    await openAccountRows(page, 'Security', 'Lock code');
    await getButton(page, 'Create lock code').click();
    await app.enterPin();
    return page.getByText(/^(\w{4}-){4}\w{4}$/).innerText();
  });

  await test.step('enter it on the lock page', async () => {
    const lockPage = await page.context().newPage();
    await lockPage.goto(`${urls.api}/lock`);
    await lockPage.getByLabel('Lock code').fill(lockCode);
    await getButton(lockPage, 'Lock my account').click();
    await expect(getHeading(lockPage, 'Your account is locked')).toBeVisible();
    await lockPage.close();
    await expect(getButton(page, 'Continue with email')).toBeVisible();
  });

  await test.step('the mailbox and the PIN no longer open the account', async () => {
    await signInByEmail(page, sandbox, holder.email);
    await expect(getHeading(page, 'Welcome back')).toBeVisible();
    await app.pressKeys(holder.pin);
    await expect(
      getVisibleText(page, 'locked with its lock code'),
    ).toBeVisible();
    await getButton(page, 'Sign out').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
  });

  await test.step('request a recovery without a sign-in', async () => {
    await getButton(page, 'Continue with email').click();
    await getButton(page, 'Recover my account').click();
    await page.getByLabel('Your account’s email').fill(holder.email);
    for (const name of [
      'Continue',
      'Take photo',
      'Crop',
      'Continue',
      'Take photo',
      'Continue',
    ]) {
      await getButton(page, name).click();
    }
    await page.getByRole('textbox', { name: 'Email' }).fill(newEmail);
    await getButton(page, 'Send code').click();
    await enterCode(page, sandbox, newEmail);
    await page.getByLabel('Mobile number').fill(NEW_PHONE);
    await getButton(page, 'Send code').click();
    await enterCode(page, sandbox, NEW_PHONE);
    await chooseNewPin(page, app);
    await getButton(page, 'Send request').click();
    await getButton(page, 'Done').click();
  });

  for (const status of ['Needs a second approval', 'Approved']) {
    await test.step(`an agent's approval gives "${status}"`, async () => {
      const agent = await openConsole({ path: '/recoveries' });
      await agent.getByRole('link', { name: holder.email }).click();
      await expect(
        agent.getByRole('img', { name: 'New passport' }),
      ).toBeVisible();
      await getButton(agent, 'Approve').click();
      await agent
        .getByRole('dialog')
        .getByRole('button', { name: 'Approve' })
        .click();
      await expect(
        agent.getByRole('region', { name: 'Request' }),
      ).toContainText(status);
    });
  }

  await test.step('sign in after the delay', async () => {
    await sandbox.request(securityCalls.skipDelays, {});
    await signInByEmail(page, sandbox, newEmail);
    await expect(getHeading(page, 'Welcome back')).toBeVisible();
    await app.pressKeys(NEW_PIN);
    await getButton(page, 'Not now').click();
    await expect(getButton(page, /^Euro/)).toContainText('€250.00');
  });
});
