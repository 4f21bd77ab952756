import { UNAUTHENTICATED_CLOSE_CODE } from '@orilla/contract/liveEvents';
import { profileRoutes } from '@orilla/contract/profile';
import { ticketRoutes } from '@orilla/contract/tickets';
import { expect, test } from 'vitest';
import { createCardTestServer } from '../../../test/server/createCardTestServer';
import { requestWithdrawal } from '../../../test/server/moneyRequests';
import { openLiveSocket } from '../../../test/server/openLiveSocket';
import {
  createLockCode,
  readMessages,
  requestPinReset,
  signInWithPin,
  submitLockCode,
} from '../../../test/server/securityRequests';
import { signIn } from '../../../test/server/signIn';
import { listCardRows } from '../cards/cardRecords';

const server = await createCardTestServer();

async function lockAccount(holder) {
  return submitLockCode(server, await createLockCode(holder));
}

test('the code ends every session and closes its socket', async () => {
  const holder = await server.createHolder();
  const socket = await openLiveSocket(server.api, holder.token);

  await lockAccount(holder);

  expect(await socket.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
  await expect(holder.request(profileRoutes.getProfile)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('the code freezes an active card', async () => {
  const { holder } = await server.createActiveCard();

  await lockAccount(holder);

  expect(
    await listCardRows(server.context.database, holder.profileId),
  ).toMatchObject([{ status: 'frozen' }]);
});

test('a payout that was accepted before the lock is not submitted', async () => {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  await requestWithdrawal(holder, '60', 'EUR');

  await lockAccount(holder);
  await server.runJobs();

  expect(server.payoutRail.submit).not.toHaveBeenCalled();
});

test('the mailbox and the PIN do not open a locked account', async () => {
  const holder = await server.createHolder();

  await lockAccount(holder);

  await expect(
    signInWithPin(server, holder.email, holder.pin),
  ).rejects.toMatchObject({ code: 'account_locked' });
});

test('the mailbox and the SIM do not reset the PIN of a locked account', async () => {
  const holder = await server.createHolder();

  await lockAccount(holder);

  await expect(requestPinReset(server, holder)).rejects.toMatchObject({
    code: 'account_locked',
  });
});

test('a locked account can contact support', async () => {
  const holder = await server.createHolder();
  await lockAccount(holder);
  const { request } = await signIn(server, holder.email);

  const ticket = await request(ticketRoutes.createTicket, {
    body: { topic: 'account', message: 'I am locked out' },
  });

  expect(ticket.status).toBe('open');
});

test('a repeated code succeeds and alerts once', async () => {
  const holder = await server.createHolder();
  const lockCode = await createLockCode(holder);
  await submitLockCode(server, lockCode);

  const response = await submitLockCode(server, lockCode);

  expect(response.statusCode).toBe(200);
  expect(
    (await readMessages(server, holder.email)).match(/account was locked/g),
  ).toHaveLength(1);
});

test('a code copied by hand is accepted', async () => {
  const lockCode = await createLockCode(await server.createHolder());
  const typedCode = lockCode
    .toLowerCase()
    .replaceAll('-', '\u00a0')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');

  expect((await submitLockCode(server, typedCode)).body).toContain(
    'Your account is locked',
  );
});

test('a replaced code is refused', async () => {
  const holder = await server.createHolder();
  const oldCode = await createLockCode(holder);
  await createLockCode(holder);

  expect((await submitLockCode(server, oldCode)).statusCode).toBe(422);
});

test('a refused code is shown again as text', async () => {
  const { body } = await submitLockCode(server, '"><b>');

  expect(body).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test('a request without a form is refused with the page', async () => {
  const { body } = await server.api.inject({ method: 'POST', url: '/lock' });

  expect(body).toContain('That code isn’t right');
});

test.each([
  ['/lock', 'pt-BR,es-419;q=0.8,en;q=0.5', 'Bloquea tu cuenta'],
  ['/lock?lang=en', 'es', 'Lock your account'],
  ['/lock?lang=xx', 'de', 'Lock your account'],
])('%s with Accept-Language %s shows "%s"', async (url, languages, title) => {
  const { body } = await server.api.inject({
    url,
    headers: { 'accept-language': languages },
  });

  expect(body).toContain(`<h1>${title}</h1>`);
});

test('the page allows no script and no other origin', async () => {
  const { headers } = await server.api.inject('/lock');

  expect(headers['content-security-policy']).toContain("default-src 'none'");
  expect(headers['content-security-policy']).not.toMatch(
    /script-src|https?:|unsafe/,
  );
});
