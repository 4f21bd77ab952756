import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { getButton, getVisibleText } from './support/moneySteps';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, page, sandbox }) => {
  const holder = await sandbox.createHolder();
  for (const [senderName, amount] of [
    ['Energía Austral', '1500.50'],
    ['Iñaki Güemes', '20'],
  ] as const) {
    await sandbox.request(depositCalls.sendDeposit, {
      body: { email: holder.email, currency: 'EUR', amount, senderName },
    });
  }
  await app.openAs(holder);
  await page.getByRole('tab', { name: 'Activity' }).click();
});

test('Activity finds a name without its accents, and an amount', async ({
  page,
}) => {
  const searchBox = page.getByRole('searchbox');
  const rows = getButton(page, /Energía|Iñaki/);

  await searchBox.fill('INAKI');
  await expect(rows).toHaveText([/Iñaki/]);
  await searchBox.fill('1.500,50');
  await expect(rows).toHaveText([/Energía/]);
  await searchBox.fill('nobody');
  await getButton(page, 'Clear filters').click();

  await expect(searchBox).toHaveValue('');
  await expect(rows).toHaveCount(2);
});

test("the monthly chart shows each month's totals", async ({ page }) => {
  await getButton(page, 'Month by month').click();

  await expect(page.getByRole('img', { name: /^Bar chart/ })).toBeVisible();
  await expect(getVisibleText(page, '€1,520.50')).toBeVisible();
  await getButton(page, 'Previous month').click();
  await expect(getVisibleText(page, '€1,520.50')).toBeHidden();
});
