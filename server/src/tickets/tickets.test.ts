import { randomUUID } from 'node:crypto';
import { authRoutes, MAX_PIN_ATTEMPTS } from '@orilla/contract/auth';
import {
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGES_PER_TICKET,
  ticketRoutes,
} from '@orilla/contract/tickets';
import { describe, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fetchTransactions } from '../../../test/server/moneyRequests';
import { signIn } from '../../../test/server/signIn';
import {
  createTicket,
  fetchTicket,
  fetchTickets,
  sendMessage,
} from '../../../test/server/ticketRequests';
import { HOURLY_LIMITS } from './holderActions';
import { insertMessage } from './messageRecords';

const server = await createMoneyTestServer();

async function createLinkableHolder() {
  const holder = await server.createHolder({ balances: { EUR: '10' } });
  const [deposit] = await fetchTransactions(holder);
  return {
    holder,
    links: {
      linkedWalletId: deposit.walletId,
      linkedTransactionId: deposit.id,
    },
  };
}

async function lockPin(caller) {
  for (let attempt = 0; attempt < MAX_PIN_ATTEMPTS; attempt++) {
    await expect(
      caller.request(authRoutes.confirmSession, {
        body: { confirmation: { pin: '135790' } },
      }),
    ).rejects.toThrow();
  }
}

test('a ticket keeps its message, links and device model', async () => {
  const { holder, links } = await createLinkableHolder();
  const { id } = await createTicket(holder, {
    ...links,
    message: 'Hello',
    deviceModel: 'Pixel 9',
  });

  expect(await fetchTicket(holder, id)).toMatchObject({
    ...links,
    status: 'open',
    deviceModel: 'Pixel 9',
    messages: [{ author: 'user', body: 'Hello' }],
  });
});

test.each(['linkedWalletId', 'linkedTransactionId'])(
  'another holder’s %s is refused',
  async field => {
    const { links } = await createLinkableHolder();
    await expect(
      createTicket(await server.createHolder(), { [field]: links[field] }),
    ).rejects.toMatchObject({ code: 'not_found' });
  },
);

test('another holder cannot list, read or write to a ticket', async () => {
  const { id } = await createTicket(await server.createHolder());
  const otherHolder = await server.createHolder();

  expect(await fetchTickets(otherHolder)).toEqual([]);
  await expect(fetchTicket(otherHolder, id)).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(sendMessage(otherHolder, id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test.each([
  '<script>alert(1)</script>',
  "'); drop table tickets; --",
  '{{name}} $t(title) \\u0000',
  'Año 👩‍👩‍👧\n\tلا',
])('the message %j is returned unchanged', async message => {
  const ticket = await createTicket(await server.createHolder(), { message });
  expect(ticket.messages[0].body).toBe(message);
});

test.each([
  ['blank', ' \n '],
  ['too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ['not storable', 'a\0b'],
])('a message that is %s is refused', async (_description, message) => {
  await expect(
    createTicket(await server.createHolder(), { message }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

test('pages list each ticket once, also when their times are equal', async () => {
  const holder = await server.createHolder();
  const olderTicket = await createTicket(holder);
  const newerTicket = await createTicket(holder);

  const firstPage = await holder.request(ticketRoutes.listTickets, {
    query: { limit: 1 },
  });
  const secondPage = await holder.request(ticketRoutes.listTickets, {
    query: { limit: 1, cursor: firstPage.nextCursor },
  });

  expect(firstPage.items).toMatchObject([{ id: newerTicket.id }]);
  expect(secondPage).toMatchObject({
    items: [{ id: olderTicket.id }],
    nextCursor: null,
  });
});

describe('a repeated clientMessageId', () => {
  test('opens one ticket', async () => {
    const holder = await server.createHolder();
    const body = { clientMessageId: randomUUID() };
    await Promise.all([createTicket(holder, body), createTicket(holder, body)]);
    expect(await fetchTickets(holder)).toHaveLength(1);
  });

  test('adds one message', async () => {
    const holder = await server.createHolder();
    const { id } = await createTicket(holder);
    const body = { clientMessageId: randomUUID() };
    await Promise.all([
      sendMessage(holder, id, body),
      sendMessage(holder, id, body),
    ]);
    expect((await fetchTicket(holder, id)).messages).toHaveLength(2);
  });

  test('is refused with a different text', async () => {
    const holder = await server.createHolder();
    const clientMessageId = randomUUID();
    await createTicket(holder, { clientMessageId, message: 'First' });
    await expect(
      createTicket(holder, { clientMessageId, message: 'Second' }),
    ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });
});

describe('limits', () => {
  test('tickets past the hourly limit are refused', async () => {
    const holder = await server.createHolder();
    for (let count = 0; count < HOURLY_LIMITS.tickets; count++) {
      await createTicket(holder);
    }
    await expect(createTicket(holder)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  test('a full ticket takes no message', async () => {
    const holder = await server.createHolder();
    const { id, profileId } = await createTicket(holder);
    for (let count = 1; count < MAX_MESSAGES_PER_TICKET; count++) {
      await insertMessage(server.context, {
        ticketId: id,
        profileId,
        author: 'user',
        message: 'Hello',
      });
    }
    await expect(sendMessage(holder, id)).rejects.toMatchObject({
      code: 'ticket_full',
    });
  });
});

test('a sign-in by mailbox alone cannot open a ticket', async () => {
  const { email } = await server.createHolder();
  await expect(createTicket(await signIn(server, email))).rejects.toMatchObject(
    { code: 'pin_required' },
  );
});

describe('while the PIN is locked', () => {
  async function createLockedSessions() {
    const holder = await server.createHolder();
    const unprovedSession = await signIn(server, holder.email);
    await lockPin(unprovedSession);
    return { holder, unprovedSession };
  }

  test('the holder can open a ticket', async () => {
    const { holder } = await createLockedSessions();
    expect(await createTicket(holder)).toMatchObject({ status: 'open' });
  });

  test('an unproved session lists only the tickets that it opened', async () => {
    const { holder, unprovedSession } = await createLockedSessions();
    await createTicket(holder);
    const { id } = await createTicket(unprovedSession);
    expect(await fetchTickets(unprovedSession)).toMatchObject([{ id }]);
  });

  test('an unproved session cannot read the holder’s ticket', async () => {
    const { holder, unprovedSession } = await createLockedSessions();
    const { id } = await createTicket(holder);
    await expect(fetchTicket(unprovedSession, id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
