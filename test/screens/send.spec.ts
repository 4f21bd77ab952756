import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { buildSamplePayee } from '../../dev/samples/buildSamplePayee';
import { CBU, EVM_ADDRESS } from '../accountFixtures';
import { createPendingTransfer } from '../browser/support/createPendingTransfer';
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
  await user.fillField('beneficiaries:holderName.label', 'Rosa Ejemplo');
  await user.fillField('nickname.label', 'Mamá');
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
  await user.press(/^Mamá/);
  await capture('beneficiary-sheet');
  await user.press('beneficiaries:details.rename');
  await capture('rename-sheet');
  await user.press('close', /^Mamá/, 'beneficiaries:details.remove');
  await capture('remove-sheet');
});

test('a withdrawal whose reply is lost', async ({
  app,
  page,
  user,
  capture,
}) => {
  await app.openAsNewHolder({ balances: { USDC: '120' } });
  await user.press('wallets:actions.withdraw');
  await capture('withdrawal-destinations');
  await user.press('beneficiaries:empty.action');
  await user.fillField('beneficiaries:account.label', EVM_ADDRESS);
  await user.press(/^USDC$/);
  await user.fillField('beneficiaries:addressName.label', 'Ledger');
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
  await page.route(/\/api\/idempotency-keys/, route => route.continue());
  await user.waitForText('moneyRequest:notSent.title');
  await capture('withdrawal-not-sent');
});

test('long names, large amounts and a name that the bank does not match', async ({
  app,
  sandbox,
  user,
  capture,
}) => {
  const holder = await sandbox.createHolder({
    fullName: 'Maximiliana-Guadalupe de los Ángeles Ejemplo Muestra',
    kycStatus: 'approved',
    balances: { ARS: '128450300.75', USDT: '104250.123456' },
  });
  await holder.request(beneficiaryRoutes.createBeneficiary, {
    body: buildSamplePayee(
      'Inmobiliaria Mismatch del Río de la Plata Sociedad Anónima',
      'ARS',
    ),
  });
  await app.openAs(holder);
  await user.waitForText('home:recent');
  await capture('long-home');
  await user.pressRow('currencies.ARS');
  await user.press('wallets:actions.send', /^Inmobiliaria/);
  await user.press('amountEntry:max');
  await capture('long-amount');
  await user.press('continue');
  await user.waitForText('beneficiaries:payeeCheck.no_match.title');
  await capture('long-review-mismatch');
});

test('a shared tracking link', async ({ app, sandbox, user, capture }) => {
  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  await createPendingTransfer(sandbox, holder);
  await app.openAs(holder);
  await user.press(/^Mamá/, 'getPaid:tracking.share', /^Close$/);
  await user.pressRow('getPaid:tracking.revoke');
  await capture('revoke-tracking-sheet');
});
