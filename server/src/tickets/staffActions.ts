import { ApiError } from '@orilla/contract/errors';
import type { NewMessage } from '@orilla/contract/tickets';
import { recordAudit } from '../audit/recordAudit';
import type { ServerContext } from '../context';
import { sendNotice } from '../notices/sendNotice';
import {
  countMessages,
  findRepeatedMessage,
  insertMessage,
} from './messageRecords';
import { setTicketStatus, withLockedTicket } from './ticketRecords';

export function answerTicket(
  context: ServerContext,
  staffId: string,
  ticketId: string,
  newMessage: NewMessage,
): Promise<void> {
  return withLockedTicket(context, {}, ticketId, async (ledger, profileId) => {
    const details = { ...newMessage, ticketId, profileId };
    if (await findRepeatedMessage(ledger.database, details)) {
      return;
    }
    await insertMessage(ledger, { ...details, author: 'agent', staffId });
    await setTicketStatus(ledger, ticketId, 'answered');
    await sendNotice(ledger, profileId, { kind: 'ticket_answered', ticketId });
    await recordAudit(
      ledger,
      { staffId },
      { action: 'ticket_answered', profileId, targetId: ticketId },
    );
  });
}

export function closeTicket(
  context: ServerContext,
  staffId: string,
  ticketId: string,
  readMessageCount: number,
): Promise<void> {
  return withLockedTicket(context, {}, ticketId, async (ledger, profileId) => {
    if ((await countMessages(ledger.database, ticketId)) > readMessageCount) {
      throw new ApiError(
        'conflict',
        'A new message has arrived. Read it before closing the ticket.',
      );
    }
    await setTicketStatus(ledger, ticketId, 'closed');
    await recordAudit(
      ledger,
      { staffId },
      { action: 'ticket_closed', profileId, targetId: ticketId },
    );
  });
}
