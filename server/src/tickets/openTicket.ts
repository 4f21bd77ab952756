import { ApiError } from '@orilla/contract/errors';
import { ticketRoutes, type NewTicket } from '@orilla/contract/tickets';
import { v7 as uuidv7 } from 'uuid';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/withLedger';
import type { TicketMessageRow, TicketRow } from './tables';

/** With the author `agent`, Orilla itself opens the ticket and `message` is addressed to the holder. */
type TicketDetails = NewTicket &
  Partial<Pick<TicketMessageRow, 'author'>> &
  Partial<Pick<TicketRow, 'sessionId' | 'isPinProved'>>;

async function assertLinkOwned(
  database: Database,
  profileId: string,
  table: 'wallets' | 'transactions',
  id: string,
): Promise<void> {
  await database
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .where('profileId', '=', profileId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `The holder's ${table} exclude ${id}`),
    );
}

/** Puts a ticket in the agents' queue. It applies no rate limit. */
export async function openTicket(
  { database, clock, live }: Pick<Ledger, 'database' | 'clock' | 'live'>,
  profileId: string,
  { message, clientMessageId, author = 'user', ...details }: TicketDetails,
): Promise<TicketRow> {
  const { linkedWalletId, linkedTransactionId } = details;
  if (linkedWalletId) {
    await assertLinkOwned(database, profileId, 'wallets', linkedWalletId);
  }
  if (linkedTransactionId) {
    await assertLinkOwned(
      database,
      profileId,
      'transactions',
      linkedTransactionId,
    );
  }
  const now = clock.now();
  const ticket = await database
    .insertInto('tickets')
    .values({
      isPinProved: true,
      ...details,
      id: uuidv7(),
      profileId,
      status: 'open',
      createdAt: now,
      statusChangedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await database
    .insertInto('ticketMessages')
    .values({
      id: uuidv7(),
      ticketId: ticket.id,
      profileId,
      author,
      body: message,
      clientMessageId,
      createdAt: now,
    })
    .execute();
  live.publish(profileId, {
    type: 'changed',
    paths: [ticketRoutes.listTickets.path],
  });
  return ticket;
}
