import { deletionRoutes } from '@orilla/contract/deletion';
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
  await user.pressRow('close', 'account:appearance.title');
  await capture('appearance-sheet');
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
  await user.press('privacy:remainder.action');
  await capture('forfeit-sheet');
});

test('deleting an empty account', async ({ app, user, capture }) => {
  await app.openAsNewHolder();
  await user.pressRow(
    'tabs:Account',
    'account:privacy.title',
    'privacy:deletion.title',
  );
  await user.press('privacy:deletion.stages.unrequested.action');
  await user.waitForText('privacy:deletion.stages.ready.title');
  await capture('deletion-sheet');
  await user.press('close');
  await capture('deletion-ready');
});

test('a scheduled deletion', async ({ app, sandbox, user, capture }) => {
  const holder = await sandbox.createHolder();
  await holder.request(deletionRoutes.requestDeletion, {
    body: { confirmation: { pin: holder.pin } },
  });
  await app.openAs(holder);
  await user.waitForText('privacy:homeNotice.action');
  await capture('deletion-on-home');
  await user.press('privacy:homeNotice.action');
  await capture('deletion-scheduled');
});
