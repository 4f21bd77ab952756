import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';

test('the monthly overview and documents', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.press(
    'tabs:Activity',
    'activity:monthly.title',
    'activity:monthly.previous',
  );
  await capture('monthly');
  await user.press('back', 'statements:title');
  await capture('statement');
  await user.pressRow('back', 'tabs:Account', 'statements:letter.title');
  await capture('letter');
});

test('an issued balance letter', async ({ app, user, capture }) => {
  await app.openAsNewHolder({
    kycStatus: 'approved',
    balances: { EUR: '2400' },
  });
  await user.pressRow('tabs:Account', 'statements:letter.title');
  await user.press('statements:letter.create');
  await capture('letter-issued');
  await user.press(/^(Revoke|Anular) /);
  await capture('revoke-letter-sheet');
});
