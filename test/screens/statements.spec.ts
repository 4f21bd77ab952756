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
