import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { signIn } from '../../../test/server/signIn';

const server = await createTestServer();
afterAll(server.close);

/** Calls every route with one of `accessLevels`, and returns those that don't answer `errorCode`. */
async function findUnguardedRoutes(
  accessLevels,
  { token, ...headers },
  errorCode,
) {
  const unguardedRoutes = [];
  for (const { method, path } of server.api.contractRoutes.filter(route =>
    accessLevels.includes(route.access),
  )) {
    const response = await server.api.inject({
      method,
      url: path.replace(/:\w+/g, randomUUID()),
      headers: token ? { authorization: `Bearer ${token}` } : headers,
    });
    if (response.json().code !== errorCode) {
      unguardedRoutes.push(`${method} ${path}`);
    }
  }
  return unguardedRoutes;
}

test('the route list holds the private routes', () => {
  expect(server.api.contractRoutes).toContainEqual(
    expect.objectContaining({ path: '/profile', access: 'holder' }),
  );
});

test.each([undefined, 'unknown'])(
  'every private route refuses the token %s',
  async token => {
    expect(
      await findUnguardedRoutes(
        ['session', 'holder', 'staff', 'admin'],
        { token },
        'unauthenticated',
      ),
    ).toEqual([]);
  },
);

test('every holder route refuses a sign-in by mailbox alone', async () => {
  const { token } = await signIn(server, (await server.createHolder()).email);
  expect(
    await findUnguardedRoutes(['holder'], { token }, 'pin_required'),
  ).toEqual([]);
});

test('every holder route refuses a session that is onboarding', async () => {
  const { token } = await signIn(server);
  expect(
    await findUnguardedRoutes(['holder'], { token }, 'onboarding_required'),
  ).toEqual([]);
});

test('every staff route refuses a holder', async () => {
  const { token } = await server.createHolder();
  expect(
    await findUnguardedRoutes(['staff', 'admin'], { token }, 'unauthenticated'),
  ).toEqual([]);
});

test('every admin route refuses an agent', async () => {
  const { cookie } = await server.createStaff();
  expect(await findUnguardedRoutes(['admin'], { cookie }, 'forbidden')).toEqual(
    [],
  );
});

test('every route of the app refuses an admin', async () => {
  const { cookie } = await server.createStaff({ role: 'admin' });
  expect(
    await findUnguardedRoutes(
      ['session', 'holder'],
      { cookie },
      'unauthenticated',
    ),
  ).toEqual([]);
});

test('every staff route refuses a request from a sibling subdomain', async () => {
  const { cookie } = await server.createStaff({ role: 'admin' });
  const headers = { cookie, 'sec-fetch-site': 'same-site' };
  expect(
    await findUnguardedRoutes(['staff', 'admin'], headers, 'forbidden'),
  ).toEqual([]);
});

test('every route under /staff, except sign-in, needs a staff role', () => {
  const accessLevels = server.api.contractRoutes
    .filter(({ path }) => /^\/staff\/(?!auth\/)/.test(path))
    .map(route => route.access);
  expect(new Set(accessLevels)).toEqual(new Set(['staff', 'admin']));
});
