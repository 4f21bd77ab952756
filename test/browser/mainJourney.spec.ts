import { randomInt, randomUUID } from 'node:crypto';
import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { rateCalls } from '../../dev/sandbox/rates/contract';
import { CBU } from '../accountFixtures';
import { getButton, getVisibleText } from './support/moneySteps';
import { signUp } from './support/signUpSteps';
import { expect, test } from './support/test';

test('a new holder receives euros, exchanges them and sends pesos home', async ({
  page,
  app,
  sandbox,
}) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  const euroWallet = getButton(page, /^Euro/);
  const pesoWallet = getButton(page, /^Argentine peso/);
  await sandbox.request(rateCalls.pinRates, { body: { ARS: '1500' } });

  await test.step('sign up with an e-mailed code', async () => {
    await signUp(
      { page, app, sandbox },
      {
        email,
        phone: `+34612${randomInt(100_000, 1_000_000)}`,
        fullName: 'Lucía Ejemplo',
        birthDate: '1994-03-12',
        homeCountryName: 'Argentina',
      },
    );
    await expect(page.getByText('Make your first deposit')).toBeVisible();
  });

  await test.step('receive euros', async () => {
    await sandbox.request(depositCalls.sendDeposit, {
      body: { email, currency: 'EUR', amount: '500' },
    });
    await expect(euroWallet).toContainText('€500.00');
  });

  await test.step('exchange euros for pesos', async () => {
    await getButton(page, 'Exchange').click();
    await app.pressKeys('200');
    await expect(getVisibleText(page, /ARS\s300,000\.00/)).toBeVisible();
    await getButton(page, 'Confirm exchange').click();
    await expect(getVisibleText(page, 'Exchanged from EUR')).toBeVisible();
    await getButton(page, 'Done').click();
  });

  await test.step('send pesos to a new CBU', async () => {
    await getButton(page, 'Send').click();
    await getButton(page, 'Add a beneficiary').click();
    await page.getByLabel('Account or address').fill(CBU);
    await page
      .getByRole('textbox', { name: 'Account holder' })
      .fill('Marta Ejemplo');
    await getButton(page, 'Save beneficiary').click();
    await app.pressKeys('250000');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Confirm and send').click();
    await app.enterPin();
  });

  await test.step('see the receipt complete', async () => {
    await expect(getVisibleText(page, 'Sent to Marta Ejemplo')).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(euroWallet).toContainText('€300.00');
    await expect(pesoWallet).toContainText(/ARS\s50,000\.00/);
  });
});
