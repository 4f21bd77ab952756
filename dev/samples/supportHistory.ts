import { noticeRoutes } from '@orilla/contract/notices/inbox';
import {
  ticketRoutes,
  type SupportTicket,
  type TicketTopic,
} from '@orilla/contract/tickets';
import { transactionRoutes } from '@orilla/contract/transactions';
import { MAX as MAX_UUID } from 'uuid';
import {
  answerTicket,
  closeTicket,
} from '../../server/src/tickets/staffActions';
import type { SampleAction, SampleContext, SampleHistory } from './SampleEvent';

interface SampleTicket {
  topic: TicketTopic;
  message: string;
  linksLatestTransaction?: boolean;
  answer?: string;
  isClosed?: boolean;
}

async function createTicket(
  { holder }: SampleContext,
  { topic, message, linksLatestTransaction }: SampleTicket,
): Promise<SupportTicket> {
  const { items } = await holder.request(transactionRoutes.listTransactions, {
    query: { limit: 1 },
  });
  return holder.request(ticketRoutes.createTicket, {
    body: {
      topic,
      message,
      linkedTransactionId: linksLatestTransaction ? items[0]?.id : null,
      deviceModel: 'Pixel 9',
    },
  });
}

function contactSupport(sample: SampleTicket): SampleAction {
  return async context => {
    const { server } = context;
    const { id, messages } = await createTicket(context, sample);
    const agent = await server.database
      .selectFrom('staffMembers')
      .select('id')
      .where('role', '=', 'agent')
      .executeTakeFirstOrThrow();
    if (sample.answer) {
      await answerTicket(server, agent.id, id, { message: sample.answer });
    }
    if (sample.isClosed) {
      await closeTicket(server, agent.id, id, messages.length + 1);
    }
  };
}

const markNoticesRead: SampleAction = ({ holder }) =>
  holder.request(noticeRoutes.markRead, { body: { newestId: MAX_UUID } });

export const SUPPORT_HISTORY: SampleHistory = {
  lucia: [
    [
      60,
      contactSupport({
        topic: 'deposit',
        message:
          'A client wants to pay me in USDC. Which network should they use?',
        answer:
          'Hi Lucía. USDC has to come over Ethereum (ERC20). You’ll find your address under Deposit, with a QR code that you can share.',
        isClosed: true,
      }),
    ],
    [
      14,
      contactSupport({
        topic: 'payment',
        message:
          'The pesos that I sent to my brother came back. What happened?',
        linksLatestTransaction: true,
        answer:
          'Hi Lucía. His bank returned the payment, and the full amount is back in your peso wallet. Ask him for his current CBU or alias and send it again.',
      }),
    ],
    [4, markNoticesRead],
  ],
  mateo: [
    [4, markNoticesRead],
    [
      1,
      contactSupport({
        topic: 'deposit',
        message:
          'My accountant needs proof of this deposit. Where can I get it?',
        linksLatestTransaction: true,
      }),
    ],
  ],
  sofia: [
    [4, markNoticesRead],
    [
      2,
      contactSupport({
        topic: 'identity',
        message:
          'Mi pasaporte vence en dos meses. ¿Me sirve para verificar mi identidad?',
      }),
    ],
  ],
};
