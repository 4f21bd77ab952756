import { authRoutes } from '@orilla/contract/auth';
import { UNAUTHENTICATED_CLOSE_CODE } from '@orilla/contract/liveEvents';
import { profileRoutes } from '@orilla/contract/profile';
import { securityRoutes } from '@orilla/contract/security';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { openLiveSocket } from '../../../test/server/openLiveSocket';
import {
  fetchEventTypes,
  readMessages,
  signInWithPin,
} from '../../../test/server/securityRequests';
import { signIn } from '../../../test/server/signIn';

const server = await createTestServer();
afterAll(server.close);

async function fetchDevices({ request }) {
  return (await request(securityRoutes.listDevices, { query: {} })).items;
}

test('the holder is told of a new device', async () => {
  const { email } = await server.createHolder();

  await signIn(server, email);

  expect(await readMessages(server, email)).toContain(
    'Sign-in on a new device',
  );
});

test('the list marks the current device and one that has not proved the PIN', async () => {
  const holder = await server.createHolder();
  await signIn(server, holder.email);

  expect(await fetchDevices(holder)).toMatchObject([
    { isCurrent: false, isPinProved: false },
    { isCurrent: true, isPinProved: true },
  ]);
});

test('a request updates the last use of its own device only', async () => {
  const holder = await server.createHolder();
  await signIn(server, holder.email);
  const signInTime = server.clock.now().toISOString();
  server.clock.advance({ minutes: 6 });

  expect(await fetchDevices(holder)).toMatchObject([
    { lastUsedAt: signInTime },
    { lastUsedAt: server.clock.now().toISOString() },
  ]);
});

test('signing a device out closes its socket on another instance', async () => {
  const holder = await server.createHolder();
  const socket = await openLiveSocket(
    (await server.addInstance()).api,
    holder.token,
  );
  const otherDevice = await signInWithPin(server, holder.email, holder.pin);

  await otherDevice.request(securityRoutes.signOutDevice, {
    params: { id: holder.session.id },
  });

  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
  await expect(holder.request(profileRoutes.getProfile)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('signing out all others keeps the current device', async () => {
  const holder = await server.createHolder();
  await signIn(server, holder.email);
  await signInWithPin(server, holder.email, holder.pin);

  await holder.request(securityRoutes.signOutOtherDevices);

  expect(await fetchDevices(holder)).toMatchObject([{ isCurrent: true }]);
});

test("another holder's device cannot be signed out", async () => {
  const holder = await server.createHolder();
  const otherHolder = await server.createHolder();

  await otherHolder.request(securityRoutes.signOutDevice, {
    params: { id: holder.session.id },
  });

  expect(await fetchDevices(holder)).toHaveLength(1);
});

test('the log records a sign-in and its end, newest first', async () => {
  const holder = await server.createHolder();
  const otherDevice = await signInWithPin(server, holder.email, holder.pin);

  await otherDevice.request(authRoutes.signOut);

  expect(await fetchEventTypes(holder)).toEqual([
    'signed_out',
    'sign_in_completed',
    'sign_in_started',
  ]);
});

test('the log records a spent refresh token', async () => {
  const holder = await server.createHolder();
  const { refreshToken } = await signIn(server, holder.email);
  const refreshSession = body =>
    server.request(authRoutes.refreshSession, { body });
  await refreshSession(await refreshSession({ refreshToken }));

  await expect(refreshSession({ refreshToken })).rejects.toThrow();

  expect(await fetchEventTypes(holder)).toContain('refresh_token_reused');
});
