import { SAMPLE_ACCOUNTS } from '../../dev/samples/sampleAccounts';
import type { User } from './support/createUser';
import { test } from './support/test';

/** For each list, its tab and then the rows that lead to it. */
type Lists = Record<string, string[]>;

const LISTS_THAT_START_EMPTY: Lists = {
  inbox: ['tabs:Home', 'inbox:title'],
  activity: ['tabs:Activity'],
  monthly: ['tabs:Activity', 'activity:monthly.title'],
  requests: ['tabs:Account', 'getPaid:title'],
  beneficiaries: ['tabs:Account', 'beneficiaries:title'],
};

const WALLET_LIST: Lists = { wallet: ['tabs:Home', 'currencies.PEN'] };

const GROUPS = [
  {
    title: 'lists that open without data',
    blockedUrlPattern: /\/api\/(?!health)/,
    lists: {
      ...LISTS_THAT_START_EMPTY,
      home: ['tabs:Home'],
      cards: ['tabs:Cards'],
      account: ['tabs:Account'],
      letters: ['tabs:Account', 'statements:letter.title'],
      devices: ['tabs:Account', 'security:title', 'security:devices.title'],
      log: ['tabs:Account', 'security:title', 'security:log.title'],
    },
  },
  {
    title: 'lists of a loaded wallet or card',
    blockedUrlPattern: /\/api\/.*(transactions|billers|saved-bills)/,
    lists: {
      ...WALLET_LIST,
      bills: ['tabs:Home', 'wallets:actions.payBills'],
      'card-activity': ['tabs:Cards'],
    },
  },
];

async function visitLists(
  user: User,
  lists: Lists,
  onOpen: (name: string) => Promise<void>,
): Promise<void> {
  for (const [name, [tab, ...rows]] of Object.entries(lists)) {
    await user.press(tab);
    await user.pressRow(...rows);
    await onOpen(name);
    await user.press(...rows.map(() => 'back'));
  }
}

test('empty lists', async ({ app, user, capture }) => {
  await app.openAsNewHolder();
  await visitLists(user, { ...LISTS_THAT_START_EMPTY, ...WALLET_LIST }, name =>
    capture(`${name}-empty`),
  );
});

for (const { title, blockedUrlPattern, lists } of GROUPS) {
  test(`${title}, loading and offline`, async ({
    app,
    page,
    user,
    capture,
  }) => {
    await page.route(blockedUrlPattern, () => {});
    await app.openAs(SAMPLE_ACCOUNTS.lucia);
    await visitLists(user, lists, async name => {
      await capture(`${name}-loading`, { isLoading: true });
      await app.setPhone({ isOffline: true });
      await capture(`${name}-offline`, { isLoading: true });
      await app.setPhone({ isOffline: false });
    });
  });

  test(`${title}, refused`, async ({ app, page, user, capture }) => {
    // Unlike a server error, a refusal is shown without retries.
    await page.route(blockedUrlPattern, route =>
      route.fulfill({
        status: 429,
        json: { code: 'rate_limited', message: 'Too many requests' },
      }),
    );
    await app.openAs(SAMPLE_ACCOUNTS.lucia);
    await visitLists(user, lists, async name => {
      await user.waitForText('loadFailed');
      await capture(`${name}-error`);
    });
  });
}
