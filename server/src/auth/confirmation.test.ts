import { authRoutes } from '@orilla/contract/auth';
import { profileRoutes } from '@orilla/contract/profile';
import { afterAll, describe, expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';
import { signIn } from '../../../test/server/signIn';
import { hashPin, matchesPinHash } from './pinHash';

const server = await createTestServer();
const instances = [server, await server.addInstance()];
afterAll(server.close);

const WRONG_PIN = { pin: '000000' };

function confirmSession({ token }, confirmation, instanceIndex = 0) {
  return instances[instanceIndex % 2].request(authRoutes.confirmSession, {
    token,
    body: { confirmation },
  });
}

function confirmConcurrently(session, confirmation, attemptCount) {
  return countOutcomes(
    Array.from({ length: attemptCount }, (_, index) =>
      confirmSession(session, confirmation, index),
    ),
  );
}

describe('PIN', () => {
  test('the correct PIN activates a new sign-in', async () => {
    const { email, pin, profile } = await server.createHolder();
    const session = await signIn(server, email);
    await confirmSession(session, { pin });
    expect(await session.request(profileRoutes.getProfile)).toEqual(profile);
  });

  test('a session without a profile cannot be activated', async () => {
    await expect(
      confirmSession(await signIn(server), WRONG_PIN),
    ).rejects.toMatchObject({ code: 'onboarding_required' });
  });

  test('five wrong PINs lock the account for 15 minutes on every instance', async () => {
    const holder = await server.createHolder();
    await confirmConcurrently(holder, WRONG_PIN, 5);

    server.clock.advance({ minutes: 14 });
    await expect(
      confirmSession(holder, { pin: holder.pin }, 1),
    ).rejects.toMatchObject({
      code: 'pin_locked',
      details: { retryAfterSeconds: 60 },
    });
    server.clock.advance({ minutes: 1 });
    expect(await confirmSession(holder, { pin: holder.pin })).toEqual({
      stage: 'active',
    });
  });

  test('twenty concurrent wrong PINs lock the account on the fifth', async () => {
    const holder = await server.createHolder();
    expect(await confirmConcurrently(holder, WRONG_PIN, 20)).toEqual({
      pin_invalid: 4,
      pin_locked: 16,
    });
  });

  test('concurrent correct PINs never lock the account', async () => {
    const holder = await server.createHolder();
    expect(await confirmConcurrently(holder, { pin: holder.pin }, 20)).toEqual({
      ok: 20,
    });
  });

  test('the correct PIN resets the failure count', async () => {
    const holder = await server.createHolder();
    await confirmConcurrently(holder, WRONG_PIN, 4);
    await confirmSession(holder, { pin: holder.pin });
    await expect(confirmSession(holder, WRONG_PIN)).rejects.toMatchObject({
      details: { attemptsRemaining: 4 },
    });
  });

  test('a PIN hash cannot be checked without the secret key', async () => {
    const { settings } = server.context;
    const pinHash = await hashPin(settings, '482915');
    expect(
      await matchesPinHash(
        { ...settings, SECRET_KEY: 'other' },
        '482915',
        pinHash,
      ),
    ).toBe(false);
  });
});

describe('after three consecutive locks', () => {
  async function lockThreeTimes() {
    const holder = await server.createHolder();
    const lockedSession = await signIn(server, holder.email);
    for (let lockIndex = 0; lockIndex < 3; lockIndex++) {
      await confirmConcurrently(lockedSession, WRONG_PIN, 5);
      server.clock.advance({ minutes: 15 });
    }
    return { holder, lockedSession, confirmation: { pin: holder.pin } };
  }

  test('the sign-in that caused them has ended', async () => {
    const { lockedSession, confirmation } = await lockThreeTimes();
    await expect(
      confirmSession(lockedSession, confirmation),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a new sign-in needs an SMS code before the PIN', async () => {
    const { holder, confirmation } = await lockThreeTimes();
    const session = await signIn(server, holder.email);
    await expect(confirmSession(session, confirmation)).rejects.toMatchObject({
      code: 'sms_code_required',
    });

    await session.request(authRoutes.requestSmsCode);
    await session.request(authRoutes.verifySmsCode, {
      body: { code: server.outbox.getLatestCode(holder.profile.phone) },
    });
    expect(await confirmSession(session, confirmation)).toEqual({
      stage: 'active',
    });
  });

  test("the holder's active session still accepts the PIN", async () => {
    const { holder, confirmation } = await lockThreeTimes();
    expect(await confirmSession(holder, confirmation)).toEqual({
      stage: 'active',
    });
  });

  test("the holder's daily use gives a new sign-in no further attempts", async () => {
    const { holder, confirmation } = await lockThreeTimes();
    await confirmSession(holder, confirmation);
    const session = await signIn(server, holder.email);
    await expect(confirmSession(session, WRONG_PIN)).rejects.toMatchObject({
      code: 'sms_code_required',
    });
  });
});

describe('device secret', () => {
  async function enrollDevice() {
    const holder = await server.createHolder();
    const confirmation = await holder.request(authRoutes.createDeviceSecret, {
      body: { pin: holder.pin },
    });
    return { holder, confirmation };
  }

  test('confirms in the session that it was issued to', async () => {
    const { holder, confirmation } = await enrollDevice();
    expect(await confirmSession(holder, confirmation)).toEqual({
      stage: 'active',
    });
  });

  test('is issued only for the correct PIN', async () => {
    const holder = await server.createHolder();
    await expect(
      holder.request(authRoutes.createDeviceSecret, { body: WRONG_PIN }),
    ).rejects.toMatchObject({ code: 'pin_invalid' });
  });

  test('is invalid in another session of the same holder', async () => {
    const { holder, confirmation } = await enrollDevice();
    const otherSession = await signIn(server, holder.email);
    await expect(
      confirmSession(otherSession, confirmation),
    ).rejects.toMatchObject({ code: 'device_secret_invalid' });
  });

  test('is invalid once revoked', async () => {
    const { holder, confirmation } = await enrollDevice();
    await holder.request(authRoutes.revokeDeviceSecret);
    await expect(confirmSession(holder, confirmation)).rejects.toMatchObject({
      code: 'device_secret_invalid',
    });
  });

  test('does not bypass the PIN lock', async () => {
    const { holder, confirmation } = await enrollDevice();
    await confirmConcurrently(holder, WRONG_PIN, 5);
    await expect(confirmSession(holder, confirmation)).rejects.toMatchObject({
      code: 'pin_locked',
    });
  });
});
