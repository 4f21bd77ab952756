import { randomUUID } from 'node:crypto';
import { UNAUTHENTICATED_CLOSE_CODE } from '@orilla/contract/liveEvents';
import { profileRoutes } from '@orilla/contract/profile';
import { ticketRoutes } from '@orilla/contract/tickets';
import { beforeAll, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { createImage } from '../../../test/server/identityRequests';
import { fetchWallets } from '../../../test/server/moneyRequests';
import { openLiveSocket } from '../../../test/server/openLiveSocket';
import {
  fetchResetProof,
  generatePhone,
  NEW_PIN,
  signInWithPin,
} from '../../../test/server/securityRequests';
import { generateEmail, signIn } from '../../../test/server/signIn';
import { completeRecoveriesJob } from '../recovery/completeRecoveries';
import { completePinResetsJob } from './pinReset';

const ALLOWED_ROUTES = [
  'GET /health',
  'GET /security/pending-changes',
  'POST /auth/otp/request',
  'POST /auth/sign-out',
  'POST /auth/sms/request',
  'POST /cards/freeze',
  'POST /pin-reset/code/request',
  'POST /recovery/email/request',
  'POST /staff/auth/otp/request',
];

const server = await createMoneyTestServer();
const holder = await server.createHolder({ balances: { EUR: '4321.09' } });
const ticket = await holder.request(ticketRoutes.createTicket, {
  body: { topic: 'other', message: 'A private question' },
});
const intruder = await signIn(server, holder.email);
const outcomes = [];

/** One body that is valid for every route that a sign-in without the PIN can reach. */
async function buildIntruderBody() {
  const proof = await fetchResetProof(
    server,
    intruder.request,
    'mail',
    holder.email,
  );
  return {
    accountEmail: holder.email,
    email: generateEmail(),
    phone: generatePhone(),
    channel: 'sms',
    code: '000000',
    emailProof: proof,
    phoneProof: proof,
    pin: NEW_PIN,
    newPin: NEW_PIN,
    confirmation: { pin: NEW_PIN },
    refreshToken: 'unknown',
    fullName: 'Someone Else',
    birthDate: '1980-01-01',
    residenceCountry: 'ES',
    homeCountry: 'PE',
    topic: 'other',
    message: 'Hello',
  };
}

beforeAll(async () => {
  const body = await buildIntruderBody();
  const photo = new Blob([await createImage().jpeg().toBuffer()]);
  const isSignOut = route => route.path === '/auth/sign-out';
  const routes = server.api.contractRoutes.toSorted(
    (first, second) => isSignOut(first) - isSignOut(second),
  );
  for (const route of routes) {
    const id = route.path.startsWith('/tickets') ? ticket.id : randomUUID();
    const parameterNames = route.path.match(/(?<=:)\w+/g) ?? [];
    const outcome = await intruder
      .request(route, {
        params: Object.fromEntries(parameterNames.map(name => [name, id])),
        body: route.body && body,
        files:
          route.files &&
          Object.fromEntries(route.files.map(name => [name, photo])),
      })
      .then(
        response => ({ response }),
        ({ code, message, details }) => ({
          errorCode: code,
          response: { message, details },
        }),
      );
    outcomes.push({
      name: `${route.method} ${route.path}`,
      access: route.access,
      ...outcome,
    });
  }
});

test('only the allowed routes succeed', () => {
  const names = outcomes
    .filter(outcome => !outcome.errorCode)
    .map(outcome => outcome.name);

  expect(names.sort()).toEqual(ALLOWED_ROUTES);
});

test('the request reaches the handler of every session route', () => {
  expect(
    outcomes.filter(
      ({ access, errorCode }) =>
        access === 'session' && errorCode === 'invalid_request',
    ),
  ).toEqual([]);
});

test.each([
  ['id', holder.profileId],
  ['name', holder.profile.fullName],
  ['phone', holder.profile.phone.slice(-9)],
  ['birth date', holder.profile.birthDate],
  ['balance', '4321.09'],
  ['ticket', 'A private question'],
])("no response holds the holder's %s", (_label, value) => {
  expect(JSON.stringify(outcomes)).not.toContain(value);
});

test('no money moves', async () => {
  expect((await fetchWallets(holder)).EUR).toMatchObject({
    balance: '4321.09',
    heldAmount: '0.00',
  });
});

test('the live socket is refused', async () => {
  const { token } = await signIn(server, holder.email);
  const socket = await openLiveSocket(server.api, token);

  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('the contacts and the PIN are unchanged after every delay', async () => {
  await server.advanceTime({ days: 7 });
  await server.runJob(completePinResetsJob, {});
  await server.runJob(completeRecoveriesJob, {});

  const { request } = await signInWithPin(server, holder.email, holder.pin);

  expect(await request(profileRoutes.getProfile)).toEqual(holder.profile);
});
