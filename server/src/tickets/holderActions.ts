import type { NewMessage, NewTicket } from '@orilla/contract/tickets';
import { secondsInHour } from 'date-fns/constants';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { ServerContext } from '../context';
import { withLedger } from '../ledger/withLedger';
import type { HolderScope } from './getHolderScope';
import { findRepeatedMessage, insertMessage } from './messageRecords';
import { openTicket } from './openTicket';
import { setTicketStatus, withLockedTicket } from './ticketRecords';

export const HOURLY_LIMITS = { tickets: 20, ticket_messages: 120 };

function consumeHourlyLimit(
  context: ServerContext,
  { profileId, unprovedSessionId }: HolderScope,
  name: keyof typeof HOURLY_LIMITS,
): Promise<void> {
  return consumeRateLimit(context, {
    name,
    // Someone with only the mailbox must not exhaust the holder's rate limit.
    subject: unprovedSessionId ? `${profileId}:unproved` : profileId,
    maxCount: HOURLY_LIMITS[name],
    windowSeconds: secondsInHour,
  });
}

/** Returns the id of the new ticket, or of the one that an earlier attempt opened. */
export async function createTicket(
  context: ServerContext,
  scope: HolderScope,
  newTicket: NewTicket,
): Promise<string> {
  const { profileId, unprovedSessionId } = scope;
  await consumeHourlyLimit(context, scope, 'tickets');
  return withLedger(context, [profileId], async ledger => {
    const repeatedMessage = await findRepeatedMessage(ledger.database, {
      ...newTicket,
      profileId,
    });
    if (repeatedMessage) {
      return repeatedMessage.ticketId;
    }
    const ticket = await openTicket(ledger, profileId, {
      ...newTicket,
      unprovedSessionId,
    });
    return ticket.id;
  });
}

export async function sendHolderMessage(
  context: ServerContext,
  scope: HolderScope,
  ticketId: string,
  newMessage: NewMessage,
): Promise<void> {
  await consumeHourlyLimit(context, scope, 'ticket_messages');
  await withLockedTicket(
    context,
    scope,
    ticketId,
    async (ledger, profileId) => {
      const details = { ...newMessage, ticketId, profileId };
      if (await findRepeatedMessage(ledger.database, details)) {
        return;
      }
      await insertMessage(ledger, { ...details, author: 'user' });
      await setTicketStatus(ledger, ticketId, 'open');
    },
  );
}
