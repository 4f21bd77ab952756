import { expect, test } from './support/test';

test('dragging a sheet down by its title closes it', async ({ app, page }) => {
  await app.openAsNewHolder();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  const title = page.getByRole('heading', { name: 'Filters' });
  await title.hover();
  const { x, y } = await title.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + 200, { steps: 10 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});

test('the close button works inside the draggable header', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('heading', { name: 'Filters' })).toBeHidden();
});
