import { DEFAULT_PAGE_SIZE } from '@orilla/contract/common';
import { transactionRoutes } from '@orilla/contract/transactions';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { createPendingTransfer } from './support/createPendingTransfer';
import { expect, test } from './support/test';

async function openActivity(page: Page) {
  await page.getByRole('tab', { name: 'Activity' }).click();
}

function getRows(page: Page) {
  return page.getByRole('button', { name: /(Deposit|Transfer|Exchange) · / });
}

async function applyFilter(page: Page, name: string) {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Show results' }).click();
}

async function scrollUntilMounted(page: Page, name: RegExp) {
  await getRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await page.getByRole('button', { name }).count()).toBe(1);
  }).toPass({ intervals: [50] });
}

test.describe('filters', () => {
  test.beforeEach(async ({ app, page, sandbox }) => {
    const holder = await sandbox.createHolder({
      balances: { EUR: '100', ARS: '10000' },
    });
    await createPendingTransfer(sandbox, holder);
    await app.openAs(holder);
    await openActivity(page);
    await expect(getRows(page)).toHaveCount(3);
  });

  test('by status', async ({ page }) => {
    await page.getByRole('tab', { name: 'Pending' }).click();

    await expect(getRows(page)).toHaveText([/Mamá/]);
  });

  test('by type', async ({ page }) => {
    await applyFilter(page, 'Money sent');

    await expect(getRows(page)).toHaveText([/Mamá/]);
  });

  test('by currency', async ({ page }) => {
    await applyFilter(page, 'EUR');

    await expect(getRows(page)).toHaveText([/\+€100.00/]);
  });

  test('that match nothing can be cleared', async ({ page }) => {
    await page.getByRole('tab', { name: 'Failed' }).click();

    await page.getByRole('button', { name: 'Clear filters' }).click();

    await expect(getRows(page)).toHaveCount(3);
  });
});

test('scrolling loads the next page', async ({ app, page, sandbox }) => {
  const holder = await sandbox.createHolder();
  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index++) {
    await sandbox.request(depositCalls.sendDeposit, {
      body: {
        email: holder.email,
        currency: 'EUR',
        amount: '1',
        senderName: `Sender ${index}`,
      },
    });
  }
  await app.openAs(holder);
  await openActivity(page);

  await scrollUntilMounted(page, /^Sender 0 /);

  await expect(getRows(page)).toHaveCount(DEFAULT_PAGE_SIZE + 1);
});

test('a list of 10,000 transactions mounts only the rows near the viewport', async ({
  app,
  page,
  sandbox,
}) => {
  const holder = await sandbox.createHolder({ balances: { EUR: '100' } });
  const firstPage = await holder.request(transactionRoutes.listTransactions, {
    query: {},
  });
  const items = Array.from({ length: 10_000 }, (_, index) => ({
    ...firstPage.items[0],
    id: randomUUID(),
    counterparty: `Sender ${index}`,
  }));
  await page.route(/\/api\/transactions(\?|$)/, route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await app.openAs(holder);
  await openActivity(page);

  await scrollUntilMounted(page, /^Sender 400 /);

  expect(await getRows(page).count()).toBeLessThan(150);
});
