import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { test } from './support/test';

test('requests and the @name', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.pressRow('tabs:Account', 'getPaid:title');
  await capture('overview');
  await user.press(/^@lucia/);
  await capture('username-sheet');
  await user.press('close', /^Cena/);
  await capture('request');
  await user.press('getPaid:cancelRequest.action');
  await capture('cancel-request-sheet');
});

test('a request that is paid', async ({ app, sandbox, user, capture }) => {
  const { email } = await app.openAsNewHolder();
  await user.pressRow('tabs:Account', 'getPaid:title', 'getPaid:form.title');
  await app.pressKeys('42');
  await capture('request-amount');
  await user.press('continue');
  await capture('request-note-sheet');
  await user.press('getPaid:form.create');
  await user.waitForText('getPaid:request.matching');
  await sandbox.request(depositCalls.sendDeposit, {
    body: { email, currency: 'EUR', amount: '42' },
  });
  await user.waitForText('getPaid:request.viewReceipt');
  await capture('request-paid');
  await user.press('getPaid:reopenRequest.action');
  await capture('reopen-request-sheet');
});

test('a transfer to an @name', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.press('wallets:actions.send');
  await capture('recipients');
  await user.pressRow('getPaid:transfer.title');
  await user.fillField('getPaid:transfer.username', 'mateo');
  await capture('find-recipient');
  await user.press('continue');
  await app.pressKeys('25');
  await capture('transfer-amount');
  await user.press('continue');
  await capture('transfer-review');
});

test('an arrival rule', async ({ app, user, capture }) => {
  await app.openAsNewHolder();
  await user.press('wallets:actions.deposit');
  await user.waitForText('deposit:chooseCurrency');
  await user.pressRow('currencies.USDT', 'getPaid:arrival.label');
  await user.press(/^EUR/);
  await capture('arrival-rule-sheet');
});
