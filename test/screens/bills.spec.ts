import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { generateCustomerRef } from '../../dev/sandbox/bills/scenarios';
import { test } from './support/test';

test('saved bills', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.press('wallets:actions.payBills');
  await capture('saved');
  await user.press('bills:saved.edit', /^Luz de mamá/);
  await capture('edit-sheet');
  await user.press('close', 'done', /^Facultad/);
  await capture('typed-amount-review');
  await user.press('bills:review.changeAmount');
  await capture('typed-amount');
});

test('a bill that needs an exchange', async ({ app, page, user, capture }) => {
  await app.openAsNewHolder({
    homeCountry: 'AR',
    balances: { ARS: '1500', EUR: '100' },
  });
  await user.press('wallets:actions.payBills');
  await page.getByRole('searchbox').fill('zzzz');
  await user.waitForText('bills:search.empty.title');
  await capture('search-empty');
  await page.getByRole('searchbox').fill('energia');
  await capture('search');
  await user.press(/^Energía del Ceibo/);
  await capture('reference');
  await user.fillField(
    /^Número de suministro/,
    generateCustomerRef('unknownCustomer'),
  );
  await user.press('continue');
  await user.waitForText('errors:codes.customer_not_found');
  await capture('reference-unknown');
  await user.fillField(
    /^Número de suministro/,
    generateCustomerRef('nothingOwed'),
  );
  await user.press('continue');
  await user.waitForText('bills:nothingOwed.message');
  await capture('nothing-owed');
  await user.press('back');
  await user.fillField(
    /^Número de suministro/,
    generateCustomerRef('severalInvoices'),
  );
  await user.press('continue');
  await user.waitForText('bills:funding.exchanged');
  await capture('invoices');
  await user.press(/€.* (and pay|y pagar)$/);
  await app.enterPin();
  await user.waitForText('receipt:title');
  await capture('receipt');
});

test('a top-up', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ homeCountry: 'AR', balances: { ARS: '10000' } });
  await user.press('wallets:actions.payBills', 'topup:title');
  await user.fillField('topup:phone.AR.label', '011 15-2345-6789');
  await user.press(/^Claro/);
  await capture('topup-number');
  await user.press('continue');
  await app.pressKeys('2000');
  await capture('topup-amount');
  await user.press('continue');
  await capture('topup-review');
  await user.press('bills:review.pay');
  await app.enterPin();
  await user.waitForText('receipt:rows.confirmationCode');
  await capture('topup-receipt');
});

test('another home country', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ homeCountry: 'CO' });
  await user.press('wallets:actions.payBills');
  await capture('unsupported');
});
