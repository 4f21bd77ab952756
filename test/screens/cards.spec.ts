import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { cardCalls } from '../../dev/sandbox/cards/contract';
import { createActiveCard } from '../../dev/sandbox/cards/createActiveCard';
import { test } from './support/test';

test('ordering a card', async ({ app, sandbox, user, capture }) => {
  const { email } = await app.openAsNewHolder({ kycStatus: 'approved' });
  await user.press('tabs:Cards');
  await capture('offers');
  await user.pressRow('cards:programs.EU_VISA.name');
  await capture('offer-ineligible');
  await user.press('back');
  await user.pressRow('cards:programs.AR_VISA.name');
  await user.press('cards:offers.order');
  await user.fillField('cards:address.line1.label', 'Calle del Ejemplo 12');
  await user.fillField('cards:address.city.label', 'Madrid');
  await user.fillField('cards:address.postalCode.label', '28004');
  await capture('order');
  await user.press('cards:order.submit');
  await app.enterPin();
  await user.waitForText('cards:delivery.ordered');
  await capture('ordered');
  const { items } = await sandbox.request(cardCalls.listCards, {
    query: { email },
  });
  await sandbox.request(cardCalls.shipCard, { params: { id: items[0]!.id } });
  await user.waitForText('cards:delivery.activate');
  await capture('shipped');
  await user.press('cards:offers.title');
  await capture('more-offers');
});

test('an active card', async ({ app, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.press('tabs:Cards');
  await capture('active');
  for (const secret of ['details', 'pin']) {
    await user.press(`cards:${secret}.action`);
    await app.enterPin();
    await user.waitForText(`cards:${secret}.title`);
    await capture(`${secret}-sheet`);
    await user.press('close');
  }
  await user.press('cards:limits.title');
  await capture('limits');
  await user.pressRow('cards:limits.monthly');
  await capture('limit-sheet');
  await user.press('close', 'back', 'cards:activity.seeAll');
  await capture('activity');
  await user.press(/^Mercado/, 'cards:dispute.action');
  await capture('dispute');
});

test('a lost card', async ({ app, sandbox, user, capture }) => {
  const holder = await sandbox.createHolder({ kycStatus: 'approved' });
  await createActiveCard(sandbox, holder, 'PE_MC', 'EUR');
  await createActiveCard(sandbox, holder, 'AR_VISA', 'EUR');
  await app.openAs(holder);
  await user.pressRow('tabs:Cards', 'cards:report.action');
  await capture('report-sheet');
  await user.press('cards:report.confirm');
  await user.waitForText('cards:replace.submit');
  await capture('replace');
  await user.press('back');
  await capture('frozen');
  await user.pressRow('cards:cancel.action');
  await capture('cancel-sheet');
});
