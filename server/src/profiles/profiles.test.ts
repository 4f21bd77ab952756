import { profileRoutes } from '@orilla/contract/profile';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';
import { signIn } from '../../../test/server/signIn';

const server = await createTestServer({
  settings: { CODES_PER_RECIPIENT_PER_HOUR: 30 },
});
afterAll(server.close);
beforeEach(() => server.clock.set('2030-06-15T12:00:00Z'));

const PHONE = '+5491123456789';
const DETAILS = {
  fullName: 'Iñaki D’Ejemplo-Güemes',
  birthDate: '2000-01-01',
  residenceCountry: 'ES',
  homeCountry: 'AR',
};

function requestPhoneCode(session, phone = PHONE) {
  return session.request(profileRoutes.requestPhoneCode, { body: { phone } });
}

function verifyPhoneCode(session, phone = PHONE) {
  return session.request(profileRoutes.verifyPhoneCode, {
    body: { phone, code: server.outbox.getLatestCode(PHONE) },
  });
}

async function signInWithPhone(phone = PHONE) {
  const session = await signIn(server);
  await requestPhoneCode(session, phone);
  await verifyPhoneCode(session, phone);
  return session;
}

function createProfile(session, overrides = {}) {
  return session.request(profileRoutes.createProfile, {
    body: { ...DETAILS, pin: '482915', ...overrides },
  });
}

test('onboarding stores the details unchanged and activates the session', async () => {
  const session = await signInWithPhone();
  await createProfile(session);
  expect(await session.request(profileRoutes.getProfile)).toMatchObject({
    ...DETAILS,
    email: session.email,
    kycStatus: 'none',
  });
});

test('an Argentine mobile number is stored in canonical form', async () => {
  const session = await signInWithPhone('+54 11 2345-6789');
  expect(await createProfile(session)).toMatchObject({
    phone: PHONE,
    phoneVerified: true,
  });
});

test('an invalid phone number is refused', async () => {
  await expect(
    requestPhoneCode(await signIn(server), '+34 123'),
  ).rejects.toMatchObject({ code: 'phone_invalid' });
});

test('a profile needs a verified phone', async () => {
  const session = await signIn(server);
  await requestPhoneCode(session);
  await expect(createProfile(session)).rejects.toMatchObject({
    code: 'phone_unverified',
  });
});

test("one session's phone code is invalid in another", async () => {
  await requestPhoneCode(await signIn(server));
  await expect(verifyPhoneCode(await signIn(server))).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('one session can text only a limited number of phones', async () => {
  const session = await signIn(server);
  const requests = Array.from({ length: 31 }, (_, index) =>
    requestPhoneCode(session, `+34612345${100 + index}`),
  );
  expect(await countOutcomes(requests)).toEqual({ ok: 30, rate_limited: 1 });
});

test('a holder is accepted from their 18th birthday', async () => {
  const session = await signInWithPhone();
  await expect(
    createProfile(session, { birthDate: '2012-06-16' }),
  ).rejects.toMatchObject({ code: 'underage' });
  expect(
    await createProfile(session, { birthDate: '2012-06-15' }),
  ).toHaveProperty('id');
});

test.each([
  { birthDate: '0000-01-01' },
  { birthDate: '2001-02-29' },
  { fullName: 'Ana\u0000' },
  { fullName: '  ' },
  { homeCountry: 'XX' },
  { pin: '12345' },
])('%j is an invalid request', async overrides => {
  await expect(
    createProfile(await signIn(server), overrides),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

test('concurrent submissions create one profile', async () => {
  const session = await signInWithPhone();
  const outcomes = await countOutcomes(
    Array.from({ length: 5 }, () => createProfile(session)),
  );
  expect(outcomes).toEqual({ ok: 1, profile_exists: 4 });
});

test('another sign-in from before onboarding must prove the PIN', async () => {
  const session = await signInWithPhone();
  const otherSession = await signIn(server, session.email);
  await createProfile(session);
  await expect(
    otherSession.request(profileRoutes.getProfile),
  ).rejects.toMatchObject({ code: 'pin_required' });
});

test('a holder cannot verify another phone through onboarding', async () => {
  await expect(
    requestPhoneCode(await server.createHolder()),
  ).rejects.toMatchObject({ code: 'profile_exists' });
});

test('an update changes the preferences', async () => {
  const { request, profile } = await server.createHolder();
  const body = { displayCurrency: 'PEN', locale: 'es' };
  expect(await request(profileRoutes.updateProfile, { body })).toEqual({
    ...profile,
    ...body,
  });
});

test('an update ignores every other field', async () => {
  const { request, profile } = await server.createHolder();
  const body = { kycStatus: 'approved', phone: PHONE };
  expect(await request(profileRoutes.updateProfile, { body })).toEqual(profile);
});

test('without an SMS gateway the phone step is unavailable', async () => {
  const serverWithoutSms = await createTestServer({
    rails: { sms: undefined },
  });
  onTestFinished(serverWithoutSms.close);
  await expect(
    requestPhoneCode(await signIn(serverWithoutSms)),
  ).rejects.toMatchObject({ code: 'rail_unavailable' });
});
