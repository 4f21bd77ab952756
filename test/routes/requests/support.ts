import { noticeRoutes } from '@orilla/contract/notices/inbox';
import { staffTicketRoutes } from '@orilla/contract/staff/tickets';
import { ticketRoutes } from '@orilla/contract/tickets';
import type { TestHolder } from '../../server/createTestHolder';
import type { TestServer } from '../../server/createTestServer';
import { fetchTransactions } from '../../server/moneyRequests';
import { createTicket } from '../../server/ticketRequests';
import { defineHolderRequest, defineStaffRequest } from '../defineRequest';

async function selectNewTicket(holder: TestHolder) {
  return { params: { id: (await createTicket(holder)).id } };
}

async function selectHolderTicket(server: TestServer) {
  return selectNewTicket(await server.createHolder());
}

export const SUPPORT_REQUESTS = [
  defineHolderRequest(noticeRoutes.listNotices),
  defineHolderRequest(noticeRoutes.countUnread),
  defineHolderRequest(noticeRoutes.markRead, async ({ request }) => {
    const { items } = await request(noticeRoutes.listNotices, { query: {} });
    return { body: { newestId: items[0]!.id } };
  }),
  defineHolderRequest(noticeRoutes.markRepliesRead, async holder => ({
    body: { ticketId: (await createTicket(holder)).id },
  })),

  defineHolderRequest(ticketRoutes.listTickets),
  defineHolderRequest(ticketRoutes.createTicket, async holder => {
    const [deposit] = await fetchTransactions(holder);
    return {
      body: {
        topic: 'deposit' as const,
        message: 'I need help',
        linkedWalletId: deposit!.walletId,
        linkedTransactionId: deposit!.id,
      },
    };
  }),
  defineHolderRequest(ticketRoutes.getTicket, selectNewTicket),
  defineHolderRequest(ticketRoutes.sendMessage, async holder => ({
    ...(await selectNewTicket(holder)),
    body: { message: 'Any news?' },
  })),

  defineStaffRequest(staffTicketRoutes.listTickets),
  defineStaffRequest(staffTicketRoutes.getTicket, selectHolderTicket),
  defineStaffRequest(staffTicketRoutes.answerTicket, async server => ({
    ...(await selectHolderTicket(server)),
    body: { message: 'We are checking' },
  })),
  defineStaffRequest(staffTicketRoutes.closeTicket, async server => ({
    ...(await selectHolderTicket(server)),
    body: { readMessageCount: 1 },
  })),
];
