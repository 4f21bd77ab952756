import { authRoutes } from '@orilla/contract/auth';
import { pinResetRoutes } from '@orilla/contract/pinReset';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import {
  createLockCode,
  fetchResetProof,
  generatePhone,
  NEW_PIN,
  readMessages,
  requestPinReset,
  signInWithPin,
  submitLockCode,
} from '../../../test/server/securityRequests';
import { getPendingChanges } from './getPendingChanges';
import { completePinResetsJob } from './pinReset';

const server = await createTestServer();
afterAll(server.close);

async function createHolderWithReset() {
  const holder = await server.createHolder({ phone: generatePhone() });
  await requestPinReset(server, holder);
  return holder;
}

async function runJobAfter(duration) {
  server.clock.advance(duration);
  await server.runJob(completePinResetsJob, {});
}

test('the new PIN works after 24 hours', async () => {
  const { email } = await createHolderWithReset();

  await runJobAfter({ hours: 24 });

  await expect(signInWithPin(server, email, NEW_PIN)).resolves.toBeDefined();
});

test('the new PIN is refused a minute earlier', async () => {
  const { email } = await createHolderWithReset();

  await runJobAfter({ hours: 23, minutes: 59 });

  await expect(signInWithPin(server, email, NEW_PIN)).rejects.toMatchObject({
    code: 'pin_invalid',
  });
});

test('both contacts are told how to cancel', async () => {
  const { email, profile } = await createHolderWithReset();

  expect(await readMessages(server, email)).toContain(
    'https://orilla.example/lock',
  );
  expect(await readMessages(server, profile.phone)).toContain(
    'https://orilla.example/lock',
  );
});

test('completion revokes device secrets', async () => {
  const holder = await createHolderWithReset();
  const confirmation = await holder.request(authRoutes.createDeviceSecret, {
    body: { pin: holder.pin },
  });

  await runJobAfter({ hours: 24 });

  await expect(
    holder.request(authRoutes.confirmSession, { body: { confirmation } }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the old PIN cancels a reset', async () => {
  const holder = await createHolderWithReset();

  await holder.request(pinResetRoutes.cancelReset, {
    body: { pin: holder.pin },
  });
  await runJobAfter({ hours: 24 });

  await expect(
    signInWithPin(server, holder.email, NEW_PIN),
  ).rejects.toMatchObject({ code: 'pin_invalid' });
});

test('the lock code cancels a reset', async () => {
  const holder = await createHolderWithReset();

  await submitLockCode(server, await createLockCode(holder));

  expect(
    await getPendingChanges(server.context.database, holder.profileId),
  ).toMatchObject({ pinResetAt: null });
});

test('a second request restarts the delay', async () => {
  const holder = await createHolderWithReset();
  await runJobAfter({ hours: 23 });

  await requestPinReset(server, holder);
  await runJobAfter({ hours: 1 });

  await expect(
    signInWithPin(server, holder.email, NEW_PIN),
  ).rejects.toMatchObject({ code: 'pin_invalid' });
});

test('proofs expire after an hour', async () => {
  const { request, email, profile } = await server.createHolder({
    phone: generatePhone(),
  });
  const body = {
    emailProof: await fetchResetProof(server, request, 'mail', email),
    phoneProof: await fetchResetProof(server, request, 'sms', profile.phone),
    newPin: NEW_PIN,
  };

  server.clock.advance({ hours: 1 });

  await expect(
    request(pinResetRoutes.requestReset, { body }),
  ).rejects.toMatchObject({ code: 'proof_expired' });
});
