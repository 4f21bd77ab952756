import { ApiError } from '@orilla/contract/errors';
import type { StaffTicketMessage } from '@orilla/contract/staff/tickets';
import {
  MAX_MESSAGES_PER_TICKET,
  type NewMessage,
} from '@orilla/contract/tickets';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { TicketMessageRow } from './tables';

interface MessageDetails extends NewMessage {
  ticketId: string;
  profileId: string;
  author: TicketMessageRow['author'];
  staffId?: string;
}

export async function listMessages(
  database: Database,
  ticketId: string,
): Promise<StaffTicketMessage[]> {
  const rows = await database
    .selectFrom('ticketMessages as message')
    .leftJoin('staffMembers', 'staffMembers.id', 'message.staffId')
    .select([
      'message.id',
      'author',
      'body',
      'message.createdAt',
      'fullName as staffName',
    ])
    .where('ticketId', '=', ticketId)
    .orderBy('messageIndex')
    .execute();
  return rows.map(({ createdAt, ...row }) => ({
    ...row,
    at: createdAt.toISOString(),
  }));
}

export async function countMessages(
  database: Database,
  ticketId: string,
): Promise<number> {
  const { messageCount } = await database
    .selectFrom('ticketMessages')
    .select(({ fn }) => fn.countAll().as('messageCount'))
    .where('ticketId', '=', ticketId)
    .executeTakeFirstOrThrow();
  return Number(messageCount);
}

/** Returns the message that an earlier attempt stored. Throws if its id was used for another one. */
export async function findRepeatedMessage(
  database: Database,
  {
    profileId,
    ticketId,
    message,
    clientMessageId,
  }: NewMessage & { profileId: string; ticketId?: string },
): Promise<TicketMessageRow | undefined> {
  if (!clientMessageId) {
    return undefined;
  }
  const row = await database
    .selectFrom('ticketMessages')
    .selectAll()
    .where(({ and }) => and({ profileId, clientMessageId }))
    .executeTakeFirst();
  if (
    row &&
    (row.body !== message || (ticketId && row.ticketId !== ticketId))
  ) {
    throw new ApiError(
      'idempotency_key_reused',
      '"clientMessageId" was used for a different message',
    );
  }
  return row;
}

export async function insertMessage(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  { message, ...details }: MessageDetails,
): Promise<void> {
  const messageIndex = await countMessages(database, details.ticketId);
  if (messageIndex >= MAX_MESSAGES_PER_TICKET) {
    throw new ApiError(
      'ticket_full',
      `A ticket holds at most ${MAX_MESSAGES_PER_TICKET} messages`,
    );
  }
  await database
    .insertInto('ticketMessages')
    .values({
      ...details,
      id: uuidv7(),
      messageIndex,
      body: message,
      createdAt: clock.now(),
    })
    .execute();
}
