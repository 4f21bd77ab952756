import { ApiError } from '@orilla/contract/errors';
import type { NewTicket } from '@orilla/contract/tickets';
import { uuidv7 } from 'uuidv7';
import type { Database } from '../database/tables';
import type { PublishingTransaction } from '../database/withTransaction';
import { insertMessage } from './messageRecords';
import type { TicketMessageRow, TicketRow } from './tables';
import { publishTicketChange } from './ticketRecords';

const LINKS = [
  { field: 'linkedWalletId', table: 'wallets' },
  { field: 'linkedTransactionId', table: 'transactions' },
] as const;

interface TicketDetails extends NewTicket {
  /** With `agent`, Orilla itself opens the ticket and `message` is addressed to the holder. */
  author?: TicketMessageRow['author'];
  unprovedSessionId?: string;
}

async function assertLinksOwned(
  database: Database,
  profileId: string,
  ticket: NewTicket,
): Promise<void> {
  for (const { field, table } of LINKS) {
    const id = ticket[field];
    if (id) {
      await database
        .selectFrom(table)
        .select('id')
        .where('id', '=', id)
        .where('profileId', '=', profileId)
        .executeTakeFirstOrThrow(
          () =>
            new ApiError(
              'not_found',
              `"${field}" is not one of the holder's ${table}`,
            ),
        );
    }
  }
}

/** Puts a ticket in the agents' queue. It applies no rate limit. */
export async function openTicket(
  transaction: PublishingTransaction,
  profileId: string,
  details: TicketDetails,
): Promise<TicketRow> {
  const { database, clock, live } = transaction;
  const { message, clientMessageId, author = 'user', ...columns } = details;
  await assertLinksOwned(database, profileId, details);
  const now = clock.now();
  const ticket = await database
    .insertInto('tickets')
    .values({
      ...columns,
      id: uuidv7(),
      profileId,
      status: 'open',
      createdAt: now,
      statusChangedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertMessage(transaction, {
    ticketId: ticket.id,
    profileId,
    author,
    message,
    clientMessageId,
  });
  publishTicketChange(live, profileId);
  return ticket;
}
