import { randomUUID } from 'node:crypto';
import { noticeRoutes } from '@orilla/contract/notices/inbox';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { fetchNotices } from '../../../test/server/fetchNotices';
import { openLiveSocket } from '../../../test/server/openLiveSocket';
import { generateEmail } from '../../../test/server/signIn';
import { withTransaction } from '../database/withTransaction';
import { sendNotice } from './sendNotice';

const server = await createTestServer();
afterAll(server.close);

const FAILED_PAYMENT = {
  kind: 'payment_failed',
  transactionId: randomUUID(),
  amount: '1500.5',
  currency: 'EUR',
  counterparty: 'Marta',
} as const;

function notifyHolder({ profileId }, content = {}, options = {}) {
  return withTransaction(server.context, transaction =>
    sendNotice(
      transaction,
      profileId,
      { ...FAILED_PAYMENT, ...content },
      options,
    ),
  );
}

async function deliverMails(to) {
  await server.runJobs();
  return server.outbox.mails.filter(mail => mail.to === to);
}

test('a notice is pushed to open sockets as it is listed', async () => {
  const holder = await server.createHolder();
  const socket = await openLiveSocket(server.api, holder.token);
  await notifyHolder(holder);

  const [notice] = await fetchNotices(holder);
  expect(await socket.waitForEvents(2)).toContainEqual({
    type: 'notice',
    notice,
  });
});

test('a rollback stores, pushes and mails nothing', async () => {
  const holder = await server.createHolder();
  const socket = await openLiveSocket(server.api, holder.token);
  await expect(
    withTransaction(server.context, async transaction => {
      await sendNotice(transaction, holder.profileId, FAILED_PAYMENT);
      throw new Error('Rollback');
    }),
  ).rejects.toThrow('Rollback');
  server.context.live.publish(holder.profileId, { type: 'changed', paths: [] });

  expect(await socket.waitForEvents(2)).toMatchObject([
    { type: 'ready' },
    { type: 'changed' },
  ]);
  expect(await fetchNotices(holder)).toEqual([]);
  expect(await deliverMails(holder.email)).toEqual([]);
});

test.each([
  ['es', 'AR', 'tu pago de €1.500,50 a Marta'],
  ['es', 'PE', 'tu pago de €1,500.50 a Marta'],
  ['en', 'ES', 'Your payment of €1.500,50 to Marta'],
])(
  'mail in %s to a resident of %s says "%s"',
  async (locale, residenceCountry, expectedText) => {
    const holder = await server.createHolder({ locale, residenceCountry });
    await notifyHolder(holder);
    const [mail] = await deliverMails(holder.email);
    expect(mail.text).toContain(expectedText);
  },
);

test('markup in a name stays text in mail', async () => {
  const holder = await server.createHolder();
  await notifyHolder(holder, { counterparty: '<b>Marta</b>' });
  const [mail] = await deliverMails(holder.email);
  expect(mail.html).toContain('&lt;b&gt;Marta&lt;/b&gt;');
});

test('a kind without the mail channel is not mailed', async () => {
  const holder = await server.createHolder();
  await notifyHolder(holder, { kind: 'payment_completed' });
  expect(await deliverMails(holder.email)).toEqual([]);
});

test('mailTo replaces the holder’s address', async () => {
  const holder = await server.createHolder();
  const previousEmail = generateEmail();
  await notifyHolder(holder, {}, { mailTo: [previousEmail] });

  expect(await deliverMails(previousEmail)).toHaveLength(1);
  expect(await deliverMails(holder.email)).toEqual([]);
});

test('a repeated deduplicationKey sends nothing', async () => {
  const holder = await server.createHolder();
  await notifyHolder(holder, {}, { deduplicationKey: 'key' });
  await notifyHolder(holder, {}, { deduplicationKey: 'key' });

  expect(await fetchNotices(holder)).toHaveLength(1);
  expect(await deliverMails(holder.email)).toHaveLength(1);
});

test('marking read leaves newer notices unread', async () => {
  const holder = await server.createHolder();
  await notifyHolder(holder);
  await notifyHolder(holder);
  const [olderNotice] = await fetchNotices(holder);
  await holder.request(noticeRoutes.markRead, {
    body: { newestId: olderNotice.id },
  });

  expect(await holder.request(noticeRoutes.countUnread)).toEqual({ count: 1 });
});

test('marking replies read leaves those of other tickets unread', async () => {
  const holder = await server.createHolder();
  const ticketIds = [randomUUID(), randomUUID()];
  for (const ticketId of ticketIds) {
    await notifyHolder(holder, { kind: 'ticket_answered', ticketId });
  }
  await holder.request(noticeRoutes.markRepliesRead, {
    body: { ticketId: ticketIds[0] },
  });

  expect(await fetchNotices(holder)).toMatchObject([
    { isRead: true },
    { isRead: false },
  ]);
});

test('another holder cannot mark a notice read', async () => {
  const holder = await server.createHolder();
  await notifyHolder(holder);
  const [notice] = await fetchNotices(holder);
  const otherHolder = await server.createHolder();
  await otherHolder.request(noticeRoutes.markRead, {
    body: { newestId: notice.id },
  });

  expect(await fetchNotices(holder)).toMatchObject([{ isRead: false }]);
});
