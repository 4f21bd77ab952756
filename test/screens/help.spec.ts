import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';

test('Help and tickets', async ({ app, page, user, capture }) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.pressRow('tabs:Account', 'help:title');
  await capture('help');
  await user.press('help:seeAllTickets');
  await capture('tickets');
  await user.pressRow('support:topics.payment');
  await capture('thread');
  await user.press('back', 'back');
  await page.getByRole('searchbox').fill('IBAN');
  await page
    .getByRole('button', { expanded: false, name: /IBAN/ })
    .first()
    .click();
  await capture('answer');
  await user.press('support:contact');
  await capture('new-ticket');
  await user.pressRow('support:form.linkedTransactionId');
  await capture('transaction-sheet');
});
