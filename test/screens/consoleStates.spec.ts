import { randomUUID } from 'node:crypto';
import { SAMPLE_AGENT } from '../../dev/samples/sampleStaff';
import { test } from './support/consoleTest';

const STAFF_ROUTES = '**/staff/**';
const PATHS = {
  list: '/tickets',
  record: `/tickets/${randomUUID()}/show`,
  sections: '/reconciliation',
};

test('loading', async ({ openStaffPage }) => {
  const { page, capture } = await openStaffPage({ path: '/recoveries' });
  await page.route(STAFF_ROUTES, () => {});
  for (const [name, path] of Object.entries(PATHS)) {
    await page.goto(`#${path}`);
    await capture(`loading-${name}`, { isLoading: true });
  }
});

test('an unreachable server', async ({ openStaffPage }) => {
  const { page, capture } = await openStaffPage({ path: '/recoveries' });
  await page.route(STAFF_ROUTES, route => route.abort());
  await page.reload();
  for (const [name, path] of Object.entries({ ...PATHS, staff: '/staff' })) {
    await page.goto(`#${path}`);
    await page.getByRole('alert').first().waitFor();
    await capture(`error-${name}`);
  }
});

test('addresses that lead nowhere', async ({ openStaffPage }) => {
  const { page, capture } = await openStaffPage({
    ...SAMPLE_AGENT,
    path: '/unknown',
  });
  await capture('unknown-page');
  await page.goto(`#${PATHS.record}`);
  await capture('unknown-record');
  await page.goto('#/staff');
  await capture('access-denied');
});

test('an ended session', async ({ openStaffPage }) => {
  const { page, capture } = await openStaffPage({ path: '/recoveries' });
  await page.context().clearCookies();
  await page.goto(`#${PATHS.list}`);
  await page.getByLabel('Work e-mail').waitFor();
  await capture('session-ended');
});
