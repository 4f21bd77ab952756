import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';

test('rate history and alerts', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.press('wallets:actions.exchange');
  await app.pressKeys('400');
  await capture('quote');
  await user.press('rates:open');
  await capture('history');
  await user.press('rates:newAlert.title');
  await capture('alert-sheet');
});

test('a saved alert', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ homeCountry: 'AR', balances: { EUR: '100' } });
  await user.press(
    'wallets:actions.exchange',
    'rates:open',
    'rates:newAlert.title',
  );
  await user.fillField(/ARS/, '1900');
  await user.press('rates:newAlert.save');
  await user.waitForText('rates:alerts.above');
  await capture('alert-saved');
});
