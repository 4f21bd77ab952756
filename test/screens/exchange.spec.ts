import { test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('an exchange', async ({ app, page, user, capture }) => {
  await app.openAsNewHolder({
    homeCountry: 'AR',
    balances: { EUR: '1240.50' },
  });
  await user.press('wallets:actions.exchange');
  await capture('empty');
  await user.press(/ARS/);
  await capture('wallet-sheet');
  await page.evaluate(() => navigator.clipboard.writeText('1.500'));
  await user.press('close', 'amountEntry:paste.label');
  await user.waitForText('amountEntry:paste.question');
  await capture('paste-sheet');
  await user.press('close');
  await app.pressKeys('2000');
  await capture('insufficient-balance');
  await user.press('keypad.delete');
  await capture('quote');
  await user.press('exchange:confirm');
  await user.waitForText('receipt:title');
  await capture('receipt');
});
