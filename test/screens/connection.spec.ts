import { test } from './support/test';

const TABS = ['Home', 'Cards', 'Activity', 'Account'];
const DATA_URL_PATTERN = /\/api\/(?!health)/;

test('each tab while loading', async ({ app, page, user, capture }) => {
  await page.route(DATA_URL_PATTERN, () => {});
  await app.openAsNewHolder();
  for (const tab of TABS) {
    await user.press(`tabs:${tab}`);
    await capture(`loading-${tab}`, { isLoading: true });
  }
});

test('each tab after a server error', async ({
  app,
  page,
  t,
  user,
  capture,
}) => {
  await page.route(DATA_URL_PATTERN, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Internal error' },
    }),
  );
  await app.openAsNewHolder();
  for (const tab of TABS) {
    await user.press(`tabs:${tab}`);
    await page
      .getByRole('button', { name: t('retry') })
      .first()
      .waitFor();
    await capture(`error-${tab}`);
  }
});

test('offline', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ balances: { EUR: '100' } });
  await user.press('wallets:actions.exchange');
  await app.setPhone({ isOffline: true });
  await capture('offline-Exchange');
  await user.press('back');
  for (const tab of TABS) {
    await user.press(`tabs:${tab}`);
    await capture(`offline-${tab}`);
  }
});
