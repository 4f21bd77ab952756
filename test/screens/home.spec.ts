import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';

test('Home, a wallet and the inbox', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.waitForText('home:recent');
  await capture('home');
  await user.press('home:hideBalances');
  await capture('balances-hidden');
  await user.press('home:showBalances');
  await user.pressRow('currencies.EUR');
  await capture('wallet');
  await user.pressRow('wallets:depositDetails.title');
  await capture('wallet-deposit-details');
  await user.press('back');
  await user.pressRow('inbox:title');
  await capture('inbox');
});
