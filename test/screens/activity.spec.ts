import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import { test } from './support/test';

test('Activity and a receipt of each status', async ({
  app,
  page,
  user,
  capture,
}) => {
  await app.openAs(SAMPLE_ACCOUNTS.lucia);
  await user.press('tabs:Activity');
  await capture('list');
  await user.press('activity:filter.title');
  await capture('filter-sheet');
  await user.press('close');
  for (const status of ['pending', 'completed', 'failed', 'reversed']) {
    await user.press(`activity:filter.statuses.${status}`);
    await user.press(/\d[.,]\d\d/);
    await capture(`receipt-${status}`);
    await user.press('back');
  }
  await user.press(
    'activity:filter.title',
    'activity:filter.types.transfer_out',
    /^ARS$/,
    'activity:filter.showResults',
  );
  await capture('list-filtered');
  await page.getByRole('searchbox').fill('zzzz');
  await user.waitForText('activity:noMatches.title');
  await capture('no-matches');
});
