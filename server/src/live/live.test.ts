import { authRoutes } from '@orilla/contract/auth';
import {
  RECONNECT_CLOSE_CODE,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@orilla/contract/liveEvents';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { openLiveSocket } from '../../../test/server/openLiveSocket';
import { signIn } from '../../../test/server/signIn';
import { createSession } from '../auth/createSession';
import { endSessions } from '../auth/endSessions';

// Events are published by one instance and received through the other.
const server = await createTestServer();
const { api } = await server.addInstance();
const { live, pool } = server.context;
afterAll(server.close);

const READY = { type: 'ready' };
const CHANGED = { type: 'changed', paths: ['/wallets'] };

async function connectHolder() {
  const holder = await server.createHolder();
  return { ...holder, socket: await openLiveSocket(api, holder.token) };
}

test("a socket receives only its own holder's events", async () => {
  const [holder, otherHolder] = [await connectHolder(), await connectHolder()];
  live.publish(otherHolder.profileId, { type: 'changed', paths: ['/other'] });
  live.publish(holder.profileId, CHANGED);
  expect(await holder.socket.waitForEvents(2)).toEqual([READY, CHANGED]);
});

test('a broadcast reaches every holder', async () => {
  const holders = [await connectHolder(), await connectHolder()];
  live.broadcast(CHANGED);
  for (const { socket } of holders) {
    expect(await socket.waitForEvents(2)).toEqual([READY, CHANGED]);
  }
});

test('a burst of events arrives in order', async () => {
  const { profileId, socket } = await connectHolder();
  const events = Array.from({ length: 500 }, (_, index) => ({
    type: 'changed',
    paths: [`/${index}`],
  }));
  events.forEach(event => live.publish(profileId, event));
  expect(await socket.waitForEvents(501)).toEqual([READY, ...events]);
});

test('an event too large for NOTIFY becomes a refetch', async () => {
  const { profileId, socket } = await connectHolder();
  live.publish(profileId, { type: 'changed', paths: ['ñ'.repeat(4000)] });
  live.publish(profileId, CHANGED);
  expect(await socket.waitForEvents(3)).toEqual([READY, READY, CHANGED]);
});

test.each(['unknown', undefined])('the token %s is refused', async token => {
  const socket = await openLiveSocket(api, token);
  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('a sign-in by mailbox alone is refused', async () => {
  const { token } = await signIn(server, (await server.createHolder()).email);
  const socket = await openLiveSocket(api, token);
  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('sign-out closes the socket', async () => {
  const { request, socket } = await connectHolder();
  await request(authRoutes.signOut);
  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test("ending the holder's other sessions leaves this one connected", async () => {
  const { email, profileId, session, socket } = await connectHolder();
  const { token } = await createSession(server.context, {
    email,
    isPinProved: true,
  });
  const otherSocket = await openLiveSocket(api, token);
  await endSessions(server.context, { profileId, exceptId: session.id });
  live.publish(profileId, CHANGED);

  expect(await otherSocket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
  expect(await socket.waitForEvents(3)).toEqual([
    READY,
    { type: 'changed', paths: ['/security'] },
    CHANGED,
  ]);
});

test("a holder's 21st socket replaces the oldest", async () => {
  const { token, socket } = await connectHolder();
  await Promise.all(
    Array.from({ length: 20 }, () => openLiveSocket(api, token)),
  );
  expect(await socket.closeCode).toBe(RECONNECT_CLOSE_CODE);
});

test('after the database connection is cut, clients reconnect and receive events', async () => {
  const { profileId, token, socket } = await connectHolder();
  await pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'listen %'`,
  );
  expect(await socket.closeCode).toBe(RECONNECT_CLOSE_CODE);

  const newSocket = await openLiveSocket(api, token);
  live.publish(profileId, CHANGED);
  expect(await newSocket.waitForEvents(2)).toEqual([READY, CHANGED]);
});
