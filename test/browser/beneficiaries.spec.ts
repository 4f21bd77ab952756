import { ERC20_CONTRACTS } from '@orilla/contract/accounts/evm';
import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import type { Page } from '@playwright/test';
import { CBU, EVM_ADDRESS, IBAN } from '../accountFixtures';
import { getButton, getVisibleText } from './support/moneySteps';
import { expect, test } from './support/test';

const ACCOUNT_LABEL = 'Account or address';

async function openBeneficiaries(page: Page) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Beneficiaries').click();
}

function getNameField(page: Page) {
  return page.getByRole('textbox', { name: /^(Account holder’s name|Name)$/ });
}

async function saveWithName(page: Page, name: string) {
  await getNameField(page).fill(name);
  await getButton(page, 'Save beneficiary').click();
}

async function pasteText(page: Page, text: string) {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste').click();
}

async function scanCode(page: Page, text: string) {
  await getButton(page, 'Scan QR').click();
  await page.getByLabel('QR code text').fill(text);
  await getButton(page, 'Simulate scan').click();
}

test.describe('adding a beneficiary', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openAsNewHolder();
    await openBeneficiaries(page);
    await getButton(page, 'Add a beneficiary').click();
  });

  test('a pasted message is saved with its bank', async ({ page }) => {
    await pasteText(page, `Te paso mi CBU:\u00a0${CBU}`);
    await expect(page.getByText('CBU · Argentina · ARS')).toBeVisible();

    await saveWithName(page, 'Mamá');

    await expect(page.getByRole('button', { name: /^Mamá/ })).toContainText(
      'Banco Galicia',
    );
  });

  test('a partly typed account has no error until the field is left', async ({
    page,
  }) => {
    await page.getByLabel(ACCOUNT_LABEL).pressSequentially(CBU.slice(0, -1));
    await expect(page.getByRole('alert')).toBeHidden();

    await page.getByLabel(ACCOUNT_LABEL).blur();

    await expect(page.getByRole('alert')).toContainText('Count the digits');
  });

  test('an invalid CUIT is explained', async ({ page }) => {
    await page.getByLabel(ACCOUNT_LABEL).fill(CBU);
    await page.getByLabel('CUIT or CUIL').fill('20-00000001-8');
    await saveWithName(page, 'Mamá');
    await expect(page.getByRole('alert')).toContainText('valid CUIT');
  });

  test('an Ethereum address is saved with the chosen coin', async ({
    page,
  }) => {
    await page.getByLabel(ACCOUNT_LABEL).fill(EVM_ADDRESS);
    await page.getByRole('radio', { name: 'USDC' }).click();
    await saveWithName(page, 'Savings');
    await expect(page.getByRole('button', { name: /^Savings/ })).toContainText(
      'USDC',
    );
  });

  test('a bank transfer code fills in the name', async ({ page }) => {
    await pasteText(page, `BCD\n002\n1\nSCT\n\nRosa Ejemplo\n${IBAN}`);
    await expect(getNameField(page)).toHaveValue('Rosa Ejemplo');
  });

  test('a blocked camera is explained', async ({ app, page }) => {
    await app.setPhone({ cameraPermission: 'blocked' });
    await getButton(page, 'Scan QR').click();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Open settings' }),
    ).toBeVisible();
  });

  test('a failed save keeps the form', async ({ app, page }) => {
    await page.getByLabel(ACCOUNT_LABEL).fill(IBAN);
    await app.setPhone({ isOffline: true });
    await saveWithName(page, 'Rent');
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByLabel(ACCOUNT_LABEL)).toHaveValue(IBAN);
  });

  test('going back asks before it discards the form', async ({ page }) => {
    await page.getByLabel(ACCOUNT_LABEL).fill(IBAN);
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await expect(page.getByLabel(ACCOUNT_LABEL)).toHaveValue(IBAN);

    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('No beneficiaries yet')).toBeVisible();
  });
});

test.describe('a saved beneficiary', () => {
  test.beforeEach(async ({ app, page, sandbox }) => {
    const holder = await sandbox.createHolder();
    await holder.request(beneficiaryRoutes.createBeneficiary, {
      body: { name: 'Mamá', kind: 'ar_cbu', accountRef: CBU, currency: 'ARS' },
    });
    await app.openAs(holder);
    await openBeneficiaries(page);
    await getButton(page, /^Mamá/).click();
  });

  test('can be renamed', async ({ page }) => {
    await getButton(page, 'Rename').click();
    await getNameField(page).fill('Rosa');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('button', { name: /^Rosa/ })).toBeVisible();
  });

  test('is listed by the nickname that it is given', async ({ page }) => {
    await getButton(page, 'Rename').click();
    await page.getByLabel('Nickname').fill('Casa');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('button', { name: /^Casa/ })).toBeVisible();
  });

  test('can be removed', async ({ page }) => {
    await getButton(page, 'Remove').click();
    await getButton(page, 'Remove beneficiary').click();
    await expect(page.getByText('No beneficiaries yet')).toBeVisible();
  });
});

test('the bank checks the account holder and not the nickname', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ balances: { EUR: '100' } });
  await getButton(page, 'Send').click();
  await getButton(page, 'Add a beneficiary').click();
  await page.getByLabel(ACCOUNT_LABEL).fill(IBAN);
  await page.getByLabel('Nickname').fill('mismatch');
  await saveWithName(page, 'Rosa Ejemplo');
  await page.getByRole('heading', { name: 'Send to mismatch' }).waitFor();
  await app.pressKeys('20');
  await getButton(page, 'Continue').click();

  await expect(page.getByText('The name matches')).toBeVisible();
});

test('a scanned payment URI carries its amount into Send', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ balances: { USDC: '100' } });
  await getButton(page, 'Send').click();
  await getButton(page, 'Add a beneficiary').click();
  await scanCode(
    page,
    `ethereum:${ERC20_CONTRACTS.USDC}@1/transfer?address=${EVM_ADDRESS}&uint256=2.55e7`,
  );
  await saveWithName(page, 'Studio');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, '25.500000 USDC')).toBeVisible();
});
