import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';

test('a saved plan', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.pressRow('plans:title');
  await capture('plan');
  await user.press('plans:payNow');
  await capture('review');
  await user.press('back', 'plans:edit.title');
  await capture('edit');
  for (const kind of ['transfer', 'bill']) {
    await user.press(`plans:edit.add.${kind}`);
    await capture(`add-${kind}`);
    await user.press('back');
  }
  await user.pressRow('plans:terms.cap');
  await capture('cost-limit');
});

test('a first plan', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ homeCountry: 'AR', balances: { EUR: '500' } });
  await user.pressRow('plans:title');
  await capture('empty');
  await user.press('plans:empty.action');
  await capture('new');
  await user.press('plans:edit.add.topup');
  await user.fillField('topup:phone.AR.label', '011 15-2345-6789');
  await user.press(/^Claro/, 'continue');
  await app.pressKeys('3000');
  await user.press('continue', 'plans:edit.save');
  await app.enterPin();
  await user.press('plans:payNow', /^\w+ €/);
  await app.enterPin();
  await user.waitForText('plans:run.receipts');
  await capture('run');
});
