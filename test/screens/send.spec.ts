import { CBU, EVM_ADDRESS } from '../accountFixtures';
import { test } from './support/test';

test('a first send, with conversion', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ balances: { EUR: '1240.50' } });
  await user.press('wallets:actions.send');
  await capture('no-beneficiaries');
  await user.press('beneficiaries:empty.action');
  await capture('new-beneficiary');
  await user.press('beneficiaries:scan.button');
  await capture('scan-sheet');
  await user.press('close');
  await user.fillField('beneficiaries:account.label', CBU);
  await user.fillField('beneficiaries:name.label', 'Rosa Ejemplo');
  await capture('new-beneficiary-filled');
  await user.press('back');
  await capture('discard-sheet');
  await user.press('discard.cancel', 'beneficiaries:add.save');
  await app.pressKeys('200');
  await capture('amount');
  await user.press('continue');
  await capture('review');
  await user.press('send:review.confirm.send');
  await app.enterPin();
  await user.waitForText('receipt:title');
  await capture('receipt');

  await user.press('done', 'tabs:Account', 'beneficiaries:title');
  await capture('beneficiaries');
  await user.press(/^Rosa Ejemplo/);
  await capture('beneficiary-sheet');
  await user.press('beneficiaries:details.rename');
  await capture('rename-sheet');
});

test('a withdrawal whose reply is lost', async ({
  app,
  page,
  user,
  capture,
}) => {
  await app.openAsNewHolder({ balances: { USDC: '120' } });
  await user.press('wallets:actions.withdraw', 'beneficiaries:empty.action');
  await user.fillField('beneficiaries:account.label', EVM_ADDRESS);
  await user.press(/^USDC$/);
  await user.fillField('beneficiaries:name.label', 'Ledger');
  await capture('withdrawal-address');
  await user.press('beneficiaries:add.save', 'amountEntry:max');
  await capture('withdrawal-amount');
  await user.press('continue');
  await capture('withdrawal-review');
  await user.press('send:review.confirm.withdrawal');
  await capture('pin-sheet');
  await page.route(/\/api\/(withdrawals|idempotency-keys)/, route =>
    route.abort(),
  );
  await app.enterPin();
  await user.waitForText('moneyRequest:checking.title');
  await capture('withdrawal-unanswered');
});
