import { planRoutes } from '@orilla/contract/plans';
import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { planCalls } from '../../dev/sandbox/plans/contract';
import { test } from './support/test';

test('a saved plan', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.pressRow('plans:title');
  await capture('plan');
  await user.press('plans:payNow');
  await capture('review');
  await user.pressRow('back', 'plans:actions.skip');
  await capture('skip-sheet');
  await user.press('close', 'plans:edit.title');
  await capture('edit');
  for (const kind of ['transfer', 'bill']) {
    await user.press(`plans:edit.add.${kind}`);
    await capture(`add-${kind}`);
    await user.press('back');
  }
  await user.press('plans:delete.action');
  await capture('delete-sheet');
  await user.pressRow('close', 'plans:terms.cap');
  await capture('cost-limit');
});

test('a first plan', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ homeCountry: 'AR', balances: { EUR: '500' } });
  await user.pressRow('plans:title');
  await capture('empty');
  await user.press('plans:empty.action');
  await capture('new');
  await user.press('plans:edit.add.bill');
  await capture('add-bill-empty');
  await user.press('back', 'plans:edit.add.topup');
  await capture('add-topup');
  await user.fillField('topup:phone.AR.label', '011 15-2345-6789');
  await user.press(/^Claro/, 'continue');
  await app.pressKeys('3000');
  await capture('item-amount');
  await user.press('continue', 'plans:edit.save');
  await app.enterPin();
  await user.press('plans:payNow', /^\w+ €/);
  await app.enterPin();
  await user.waitForText('plans:run.receipts');
  await capture('run');
});

test('a stopped plan', async ({ app, sandbox, user, capture }) => {
  const holder = await sandbox.createHolder({
    homeCountry: 'AR',
    balances: { EUR: '1' },
  });
  await holder.request(planRoutes.savePlan, {
    params: { currency: 'ARS' },
    body: {
      items: [
        {
          kind: 'topup',
          phone: '+5491123456789',
          carrier: 'claro',
          amount: '9000',
        },
      ],
      fundingCurrency: 'EUR',
      costCap: '20',
      schedule: { frequency: 'weekly', day: 1, timeZone: 'Europe/Madrid' },
      confirmation: { pin: holder.pin },
    },
  });
  await sandbox.request(planCalls.advancePlan, {
    body: { email: holder.email, step: 'run' },
  });
  await app.openAs(holder);
  await user.pressRow('plans:title');
  await user.waitForText('plans:status.deposit');
  await capture('stopped');
});
