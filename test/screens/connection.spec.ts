import { test } from './support/test';

test('cached data while offline', async ({ app, user, capture }) => {
  await app.openAsNewHolder({ balances: { EUR: '100' } });
  await user.press('wallets:actions.exchange');
  await app.setPhone({ isOffline: true });
  await capture('offline-exchange');
  await user.press('back');
  await capture('offline-home');
  await user.press('tabs:Activity');
  await capture('offline-activity');
});

test('signing in while offline', async ({ app, page, user, capture }) => {
  await page.goto('/');
  await user.press('auth:welcome.start');
  await app.setPhone({ isOffline: true });
  await capture('offline-sign-in');
});

test('a response that fails to render', async ({
  app,
  page,
  pageErrors,
  user,
  capture,
}) => {
  await page.route('**/api/wallets', route =>
    route.fulfill({ json: { items: [null] } }),
  );
  await app.openAsNewHolder();
  await user.waitForText('errors:crash.message');
  await capture('crash');
  // React also reports the intended render error to the page.
  pageErrors.length = 0;
});
