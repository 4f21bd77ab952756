import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';

test('Account and its settings', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.press('tabs:Account');
  await capture('account');
  await user.pressRow('account:profile');
  await capture('profile');
  await user.pressRow('account:change.phone.action');
  await capture('change-phone');
  await user.pressRow('back', 'account:change.email.action');
  await capture('change-email');
  await user.pressRow('back', 'back', 'account:displayCurrency');
  await capture('currency-sheet');
  await user.press('close', 'auth:signOut.action');
  await capture('sign-out-sheet');
});

test('privacy', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ balances: { EUR: '100', USDT: '0.004' } });
  await user.pressRow('tabs:Account', 'account:privacy.title');
  await capture('privacy');
  await user.pressRow('privacy:export.title');
  await capture('download-data');
  await user.pressRow('back', 'privacy:deletion.title');
  await capture('deletion');
  await user.press('privacy:deletion.stages.unrequested.action');
  await capture('deletion-blocked');
});
