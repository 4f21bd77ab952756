import { ApiError } from '@orilla/contract/errors';
import type { StaffTicket } from '@orilla/contract/staff/tickets';
import {
  ticketRoutes,
  type TicketFields,
  type TicketStatus,
} from '@orilla/contract/tickets';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { withLedger, type Ledger } from '../ledger/withLedger';
import { listMessages } from './messageRecords';
import type { TicketRow } from './tables';

/** The columns that a ticket must match for a caller to see it. Staff have the empty scope. */
export interface TicketScope {
  profileId?: string;
  unprovedSessionId?: string;
}

export function toTicketFields(row: TicketRow): TicketFields {
  return {
    id: row.id,
    profileId: row.profileId,
    topic: row.topic,
    status: row.status,
    linkedWalletId: row.linkedWalletId,
    linkedTransactionId: row.linkedTransactionId,
    deviceModel: row.deviceModel,
    createdAt: row.createdAt.toISOString(),
    statusChangedAt: row.statusChangedAt.toISOString(),
  };
}

function getTicketRow(
  database: Database,
  scope: TicketScope,
  id: string,
): Promise<TicketRow> {
  return database
    .selectFrom('tickets')
    .selectAll()
    .where(({ and }) => and({ ...scope, id }))
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Ticket "${id}" does not exist`),
    );
}

/** A holder route's response schema strips the fields that are for staff. */
export async function getTicket(
  database: Database,
  scope: TicketScope,
  id: string,
): Promise<StaffTicket> {
  const row = await getTicketRow(database, scope, id);
  return {
    ...toTicketFields(row),
    isPinProved: row.unprovedSessionId === null,
    messages: await listMessages(database, id),
  };
}

export function publishTicketChange(
  live: Ledger['live'],
  profileId: string,
): void {
  live.publish(profileId, {
    type: 'changed',
    paths: [ticketRoutes.listTickets.path],
  });
}

/** Runs `change` under the holder's lock, which serialises every write to their tickets. */
export async function withLockedTicket(
  context: ServerContext,
  scope: TicketScope,
  id: string,
  change: (ledger: Ledger, profileId: string) => Promise<void>,
): Promise<void> {
  const { profileId } = await getTicketRow(context.database, scope, id);
  await withLedger(context, [profileId], ledger => change(ledger, profileId));
  publishTicketChange(context.live, profileId);
}

/** An unchanged status keeps its time, so a follow-up keeps the ticket's position in the queue. */
export async function setTicketStatus(
  { database, now }: Ledger,
  id: string,
  status: TicketStatus,
): Promise<void> {
  await database
    .updateTable('tickets')
    .set({ status, statusChangedAt: now })
    .where('id', '=', id)
    .where('status', '<>', status)
    .execute();
}
