import { randomInt } from 'node:crypto';
import { authRoutes } from '@orilla/contract/auth';
import { pinResetRoutes } from '@orilla/contract/pinReset';
import { securityRoutes } from '@orilla/contract/security';
import type { Requester } from './createRequester';
import type { TestHolder } from './createTestHolder';
import type { TestServer } from './createTestServer';
import { signIn } from './signIn';

export const NEW_PIN = '730184';

export function generatePhone() {
  return `+3461${randomInt(1_000_000, 10_000_000)}`;
}

export async function signInWithPin(
  server: TestServer,
  email: string,
  pin: string,
) {
  const session = await signIn(server, email);
  await session.request(authRoutes.confirmSession, {
    body: { confirmation: { pin } },
  });
  return session;
}

export async function fetchEventTypes({ request }: { request: Requester }) {
  const { items } = await request(securityRoutes.listEvents, { query: {} });
  return items.map(event => event.type);
}

/** Runs the queued jobs, and returns the text of all mail and SMS to `recipient`. */
export async function readMessages(server: TestServer, recipient: string) {
  await server.runJobs();
  return [...server.outbox.mails, ...server.outbox.texts]
    .filter(message => message.to === recipient)
    .map(message => message.text)
    .join('\n');
}

export async function createLockCode(holder: TestHolder) {
  const { lockCode } = await holder.request(securityRoutes.createLockCode, {
    body: { confirmation: { pin: holder.pin } },
  });
  return lockCode;
}

export function submitLockCode(server: TestServer, code: string) {
  return server.api.inject({
    method: 'POST',
    url: '/lock',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams({ code })),
  });
}

export async function fetchResetProof(
  server: TestServer,
  request: Requester,
  channel: 'mail' | 'sms',
  recipient: string,
) {
  await request(pinResetRoutes.requestCode, { body: { channel } });
  const { proof } = await request(pinResetRoutes.verifyCode, {
    body: { channel, code: server.outbox.getLatestCode(recipient) },
  });
  return proof;
}

/** Requests `NEW_PIN` from a new sign-in that has the holder's mailbox and SIM. */
export async function requestPinReset(
  server: TestServer,
  { email, profile }: TestHolder,
) {
  const { request } = await signIn(server, email);
  return request(pinResetRoutes.requestReset, {
    body: {
      emailProof: await fetchResetProof(server, request, 'mail', email),
      phoneProof: await fetchResetProof(server, request, 'sms', profile.phone),
      newPin: NEW_PIN,
    },
  });
}
