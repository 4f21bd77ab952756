import { test } from './support/test';

test('each way to deposit', async ({ app, page, user, capture }) => {
  await app.openAsNewHolder();
  await user.press('wallets:actions.deposit');
  await capture('currencies');
  for (const currency of ['EUR', 'USDT']) {
    await user.pressRow(`currencies.${currency}`);
    await capture(currency);
    await user.press('back');
  }
  await user.pressRow('currencies.ARS');
  await capture('ARS');
  await user.pressRow('deposit:fields.amount');
  await capture('amount-sheet');
  await user.press('close', 'deposit:methods.checkout');
  await app.pressKeys('20000');
  await capture('checkout-amount');
  await user.press('deposit:checkout.open');
  const payButton = page
    .frameLocator('iframe')
    .getByRole('button', { name: 'Pay' });
  await payButton.waitFor();
  await capture('checkout');
  await payButton.click();
  await user.waitForText('deposit:checkout.paid.title');
  await capture('checkout-paid');
});
