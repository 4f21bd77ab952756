import { expect, test } from '@playwright/test';
import { listCapturedRoutes, listDeclaredRoutes } from './support/routes';

test('every route of the app has a capture', async () => {
  const capturedRoutes = await listCapturedRoutes(test.info());

  expect(new Set(capturedRoutes)).toEqual(new Set(await listDeclaredRoutes()));
});
