import { DEFAULT_PAGE_SIZE } from '@orilla/contract/common';
import { transactionRoutes } from '@orilla/contract/transactions';
import { expect, test } from './support/test';

test('a transaction reference leads to its receipt', async ({
  openConsole,
  sandbox,
}) => {
  const holder = await sandbox.createHolder({ balances: { USDT: '12.5' } });
  const { items } = await holder.request(transactionRoutes.listTransactions, {
    query: {},
  });
  const agent = await openConsole({ path: '/holders' });

  await agent.getByLabel('Search holders').fill(items[0].reference);
  await agent
    .getByRole('link', { name: 'Open the matching transaction' })
    .click();

  await expect(agent.getByRole('region', { name: 'Deposit' })).toContainText(
    '+12.500000 USDT',
  );
});

test('Show more loads the next page of a search', async ({
  openConsole,
  sandbox,
}) => {
  const holderCount = DEFAULT_PAGE_SIZE + 1;
  await Promise.all(
    Array.from({ length: holderCount }, () =>
      sandbox.createHolder({ fullName: 'Olga Paginada' }),
    ),
  );
  const agent = await openConsole({ path: '/holders?filter={"q":"paginada"}' });

  await agent.getByRole('button', { name: 'Show more' }).click();

  await expect(agent.getByRole('link', { name: 'Olga Paginada' })).toHaveCount(
    holderCount,
  );
});

test('a corrected name reaches the open app', async ({
  app,
  openConsole,
  page,
}) => {
  const { profileId } = await app.openAsNewHolder({ fullName: 'Ama Ejemplo' });
  const agent = await openConsole({ path: `/holders/${profileId}/show` });

  await agent.getByRole('button', { name: 'Edit details' }).click();
  await agent.getByLabel('Full name').fill('Ana Ejemplo');
  await agent.getByRole('button', { name: 'Save details' }).click();

  await expect(page.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible();
});
