import { authRoutes } from '@orilla/contract/auth';
import { profileRoutes } from '@orilla/contract/profile';
import { afterAll, expect, test, vi } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer({
  settings: { TOKEN_LIFETIME_SECONDS: 1800 },
});
afterAll(server.close);

const UNAUTHENTICATED = { code: 'unauthenticated' };

function refreshTokens({ refreshToken }) {
  return server.request(authRoutes.refreshSession, { body: { refreshToken } });
}

function getProfile({ token }) {
  return server.request(profileRoutes.getProfile, { token });
}

test('an expired token is replaced by a refresh', async () => {
  const holder = await server.createHolder();
  server.clock.advance({ minutes: 30 });
  await expect(getProfile(holder)).rejects.toMatchObject(UNAUTHENTICATED);
  expect(await getProfile(await refreshTokens(holder))).toEqual(holder.profile);
});

test('a refresh revokes the previous token', async () => {
  const holder = await server.createHolder();
  await refreshTokens(holder);
  await expect(getProfile(holder)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a refresh whose reply was lost can be repeated days later', async () => {
  const holder = await server.createHolder();
  await refreshTokens(holder);
  server.clock.advance({ days: 3 });
  expect(await getProfile(await refreshTokens(holder))).toEqual(holder.profile);
});

test('concurrent refreshes receive the same tokens', async () => {
  const holder = await server.createHolder();
  const [first, ...others] = await Promise.all(
    [holder, holder, holder].map(refreshTokens),
  );
  expect(others).toEqual([first, first]);
});

test('reusing a refresh token after its successor was used ends the session', async () => {
  const holder = await server.createHolder();
  const successor = await refreshTokens(holder);
  await getProfile(successor);

  await expect(refreshTokens(holder)).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(getProfile(successor)).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(refreshTokens(successor)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('reusing a refresh token from two rotations ago ends the session', async () => {
  const holder = await server.createHolder();
  const latest = await refreshTokens(await refreshTokens(holder));
  await expect(refreshTokens(holder)).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(getProfile(latest)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('the two kinds of token are not interchangeable', async () => {
  const { token, refreshToken } = await server.createHolder();
  await expect(getProfile({ token: refreshToken })).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
  await expect(refreshTokens({ refreshToken: token })).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
});

test('a session expires after 90 idle days', async () => {
  const holder = await server.createHolder();
  server.clock.advance({ days: 91 });
  await expect(refreshTokens(holder)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('sign-out revokes both tokens at once on every instance', async () => {
  const holder = await server.createHolder();
  const otherInstance = await server.addInstance();
  await getProfile(holder);
  await otherInstance.request(authRoutes.signOut, { token: holder.token });

  await expect(getProfile(holder)).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(refreshTokens(holder)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('concurrent lookups share one query and each receive their own session', async () => {
  const [first, second] = [
    await server.createHolder(),
    await server.createHolder(),
  ];
  const querySpy = vi.spyOn(server.context.pool, 'query');
  const sessions = await Promise.all(
    [second.token, 'unknown', first.token, second.token].map(token =>
      server.api.authenticate(token).catch(() => null),
    ),
  );
  expect(sessions).toEqual([
    second.session,
    null,
    first.session,
    second.session,
  ]);
  expect(querySpy).toHaveBeenCalledOnce();
});
