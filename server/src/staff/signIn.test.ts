import { randomUUID } from 'node:crypto';
import { authRoutes } from '@orilla/contract/auth';
import { staffAuthRoutes as routes } from '@orilla/contract/staff/auth';
import { staffMemberRoutes } from '@orilla/contract/staff/members';
import { TOTP } from 'otpauth';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { MAX_TOTP_FAILURES } from './totp';

const server = await createTestServer({
  settings: { STAFF_SESSION_HOURS: 12 },
});
afterAll(server.close);

function fetchEnrolment({ enrolmentPath }) {
  return server.request(routes.getEnrolment, {
    body: { token: enrolmentPath.split('/').at(-1) },
  });
}

async function enrolMember() {
  const admin = await server.createStaff({ role: 'admin' });
  const invitation = await admin.request(staffMemberRoutes.inviteMember, {
    body: {
      email: `${randomUUID()}@staff.example`,
      fullName: 'Eva Prueba',
      role: 'agent',
    },
  });
  const { secret } = await fetchEnrolment(invitation);
  return { ...invitation.member, invitation, secret, admin };
}

function generateCode({ secret }, offsetSeconds = 0) {
  return new TOTP({ secret }).generate({
    timestamp: server.clock.now().getTime() + offsetSeconds * 1000,
  });
}

async function requestChallenge(email, requestRoute = routes.requestCode) {
  await server.request(requestRoute, { body: { email } });
  const code = server.outbox.getLatestCode(email);
  const { challenge } = await server.request(routes.verifyCode, {
    body: { email, code },
  });
  return challenge;
}

function answerChallenge(challenge, code) {
  const { method, path } = routes.verifyAuthenticator;
  return server.api.inject({ method, path, body: { challenge, code } });
}

async function signIn(member, code = generateCode(member)) {
  return answerChallenge(await requestChallenge(member.email), code);
}

async function fetchIdentity(token) {
  const response = await server.api.inject({
    path: routes.getIdentity.path,
    cookies: { orilla_staff: token },
  });
  return response.json();
}

test('both codes start a session', async () => {
  const member = await enrolMember();
  const { cookies } = await signIn(member);
  expect(await fetchIdentity(cookies[0].value)).toEqual({
    id: member.id,
    fullName: 'Eva Prueba',
    role: 'agent',
  });
});

test('the cookie is HttpOnly, Secure and SameSite', async () => {
  const { cookies } = await signIn(await enrolMember());
  expect(cookies).toMatchObject([
    { httpOnly: true, secure: true, sameSite: 'Strict', path: '/staff' },
  ]);
});

test('a challenge is not a session token', async () => {
  const challenge = await requestChallenge((await enrolMember()).email);
  expect((await fetchIdentity(challenge)).code).toBe('unauthenticated');
});

test('the enrolment link is not e-mailed', async () => {
  const { email } = await enrolMember();
  expect(server.outbox.mails.filter(mail => mail.to === email)).toEqual([]);
});

test("a holder's address gets no challenge", async () => {
  const { email } = await server.createHolder();
  await expect(requestChallenge(email)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("the app's sign-in code is not valid for the console", async () => {
  const { email } = await enrolMember();
  await expect(
    requestChallenge(email, authRoutes.requestCode),
  ).rejects.toMatchObject({ code: 'code_expired' });
});

test('concurrent sign-ins accept an authenticator code once', async () => {
  const member = await enrolMember();
  const challenges = [
    await requestChallenge(member.email),
    await requestChallenge(member.email),
  ];
  const responses = await Promise.all(
    challenges.map(challenge =>
      answerChallenge(challenge, generateCode(member)),
    ),
  );
  expect(responses.map(response => response.statusCode).sort()).toEqual([
    200, 422,
  ]);
});

test.each([
  [-30, 200],
  [30, 200],
  [-60, 422],
])(
  'a code that is %i s off gets status %i',
  async (offsetSeconds, statusCode) => {
    const member = await enrolMember();
    const response = await signIn(member, generateCode(member, offsetSeconds));
    expect(response.statusCode).toBe(statusCode);
  },
);

test('too many wrong authenticator codes lock out the right one', async () => {
  const member = await enrolMember();
  const challenge = await requestChallenge(member.email);
  await Promise.all(
    Array.from({ length: MAX_TOTP_FAILURES }, () =>
      answerChallenge(challenge, generateCode(member, -600)),
    ),
  );
  expect((await signIn(member)).json().code).toBe('forbidden');
});

test('the first sign-in invalidates the enrolment link', async () => {
  const member = await enrolMember();
  await signIn(member);
  await expect(fetchEnrolment(member.invitation)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an enrolment link expires after 48 hours', async () => {
  const { invitation } = await enrolMember();
  server.clock.advance({ hours: 48 });
  await expect(fetchEnrolment(invitation)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a reset invalidates the previous authenticator', async () => {
  const member = await enrolMember();
  await member.admin.request(staffMemberRoutes.resetAuthenticator, {
    params: { id: member.id },
  });
  expect((await signIn(member)).json().code).toBe('code_invalid');
});

test('a session expires after 12 hours', async () => {
  const agent = await server.createStaff();
  server.clock.advance({ hours: 12 });
  await expect(agent.request(routes.getIdentity)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('signing out ends the session', async () => {
  const agent = await server.createStaff();
  await agent.request(routes.signOut);
  await expect(agent.request(routes.getIdentity)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
