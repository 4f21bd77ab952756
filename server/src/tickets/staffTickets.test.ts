import { randomUUID } from 'node:crypto';
import { staffTicketRoutes } from '@orilla/contract/staff/tickets';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { fetchNoticeKinds } from '../../../test/server/fetchNotices';
import {
  createTicket,
  fetchTicket,
  sendMessage,
} from '../../../test/server/ticketRequests';
import { countOpenTickets } from './countOpenTickets';
import { answerTicket } from './staffActions';

const server = await createTestServer();
afterAll(server.close);

let agent, holder, ticket;
beforeEach(async () => {
  agent = await server.createStaff();
  holder = await server.createHolder();
  ticket = await createTicket(holder);
});

function requestAnswer() {
  return agent.request(staffTicketRoutes.answerTicket, {
    params: { id: ticket.id },
    body: { message: 'It has arrived' },
  });
}

function requestClose(readMessageCount) {
  return agent.request(staffTicketRoutes.closeTicket, {
    params: { id: ticket.id },
    body: { readMessageCount },
  });
}

async function listQueueIds(filter = {}) {
  const { items } = await agent.request(staffTicketRoutes.listTickets, {
    query: { status: 'open', profileId: holder.profileId, ...filter },
  });
  return items.map(item => item.id);
}

test('the queue starts with the longest wait, which a follow-up does not reset', async () => {
  server.clock.advance({ seconds: 5 });
  const laterTicket = await createTicket(holder);
  server.clock.advance({ seconds: 5 });
  await sendMessage(holder, ticket.id);

  expect(await listQueueIds()).toEqual([ticket.id, laterTicket.id]);
});

test('the queue is filtered by topic', async () => {
  const cardTicket = await createTicket(holder, { topic: 'card' });
  expect(await listQueueIds({ topic: 'card' })).toEqual([cardTicket.id]);
});

test('an answered ticket leaves the queue and its count', async () => {
  const previousCount = await countOpenTickets(server.context);
  await requestAnswer();

  expect(await listQueueIds()).toEqual([]);
  expect(await countOpenTickets(server.context)).toBe(previousCount - 1);
});

test('the holder reads the answer without the agent’s name', async () => {
  await requestAnswer();
  const { messages } = await fetchTicket(holder, ticket.id);

  expect(messages[1]).toEqual({
    id: expect.any(String),
    author: 'agent',
    body: 'It has arrived',
    at: expect.any(String),
  });
});

test('the e-mail about an answer does not quote it', async () => {
  await requestAnswer();
  await server.runJobs();

  expect(
    server.outbox.mails.filter(mail => mail.to === holder.email),
  ).toMatchObject([
    {
      subject: 'Support replied',
      text: expect.not.stringContaining('It has arrived'),
    },
  ]);
});

test('a repeated answer notifies once', async () => {
  const answer = { message: 'Done', clientMessageId: randomUUID() };
  await answerTicket(server.context, agent.staffId, ticket.id, answer);
  await answerTicket(server.context, agent.staffId, ticket.id, answer);

  expect(await fetchNoticeKinds(holder)).toEqual(['ticket_answered']);
});

test('answering and closing are audited', async () => {
  await requestAnswer();
  await requestClose(2);
  expect(await agent.listAuditActions()).toEqual([
    'ticket_answered',
    'ticket_closed',
  ]);
});

test('a ticket with an unread message cannot be closed', async () => {
  await sendMessage(holder, ticket.id);
  await expect(requestClose(1)).rejects.toMatchObject({ code: 'conflict' });
});

test('the holder’s message reopens a closed ticket', async () => {
  await requestClose(1);
  expect(await sendMessage(holder, ticket.id)).toMatchObject({
    status: 'open',
  });
});
