import {
  idSchema,
  timestampSchema,
  type Page,
  type PageQuery,
} from '@orilla/contract/common';
import type {
  StaffTicketSummary,
  TicketFilter,
} from '@orilla/contract/staff/tickets';
import { sql } from 'kysely';
import { z } from 'zod';
import { filterInIndexOrder } from '../database/filterInIndexOrder';
import { buildPage, decodeCursor } from '../database/pagination';
import type { Database } from '../database/tables';
import { toTicketFields, type TicketScope } from './ticketRecords';

const PREVIEW_LENGTH = 160;

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

/** Open tickets form a queue, longest wait first. Any other list starts with the latest change. */
export async function listTickets(
  database: Database,
  { cursor, limit, status, ...filter }: PageQuery & TicketFilter & TicketScope,
): Promise<Page<StaffTicketSummary>> {
  const direction = status === 'open' ? 'asc' : 'desc';
  let query = database
    .selectFrom('tickets')
    .innerJoin('profiles', 'profiles.id', 'tickets.profileId')
    .selectAll('tickets')
    .select(({ selectFrom }) => [
      'fullName as holderName',
      'locale',
      selectFrom('ticketMessages')
        .select(sql<string>`left(body, ${PREVIEW_LENGTH})`.as('preview'))
        .whereRef('ticketId', '=', 'tickets.id')
        .orderBy('messageIndex', 'desc')
        .limit(1)
        .$asScalar()
        .as('preview'),
    ])
    .where(({ and }) => and(filter));
  // One holder's tickets have an index of their own.
  query = filter.profileId
    ? query.where(({ and }) => and({ status }))
    : filterInIndexOrder(query, 'status', status, direction);
  if (cursor) {
    const [time, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('statusChangedAt', 'tickets.id'),
        direction === 'asc' ? '>' : '<',
        tuple(new Date(time), id),
      ),
    );
  }
  const rows = await query
    .orderBy('statusChangedAt', direction)
    .orderBy('tickets.id', direction)
    .limit(limit + 1)
    .execute();
  const tickets = rows.map(({ holderName, locale, preview, ...row }) => ({
    ...toTicketFields(row),
    holderName,
    locale,
    preview,
  }));
  return buildPage(tickets, limit, ticket => [
    ticket.statusChangedAt,
    ticket.id,
  ]);
}
