import { ApiError } from '@orilla/contract/errors';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { withLedger, type Ledger } from '../../ledger/withLedger';
import { PARTNER_EVENT_HANDLERS } from './eventHandlers';
import type { EventResponse } from './PartnerEventHandler';

interface VerifiedEvent {
  id: string;
  type: string;
  data: unknown;
}

/** A concurrent delivery of the same id waits at the insert until the first one has ended. */
async function applyOnce(
  { database, now }: Ledger,
  { id, type }: VerifiedEvent,
  apply: () => Promise<EventResponse | void>,
): Promise<EventResponse> {
  const insertedRow = await database
    .insertInto('partnerEvents')
    .values({ id, type, receivedAt: now })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    const { response } = await database
      .selectFrom('partnerEvents')
      .select('response')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return response;
  }

  const response = await apply();
  if (!response) {
    return {};
  }
  await database
    .updateTable('partnerEvents')
    .set({ response })
    .where('id', '=', id)
    .execute();
  return response;
}

/** Refuses an event that it cannot apply, so that the partner keeps it and retries. */
export async function receivePartnerEvent(
  context: ServerContext,
  event: VerifiedEvent,
): Promise<EventResponse> {
  const handler = PARTNER_EVENT_HANDLERS.find(
    candidate => candidate.event.type === event.type,
  );
  if (!handler) {
    throw new ApiError('invalid_request', `Unknown event type "${event.type}"`);
  }
  const { data, error } = handler.event.data.safeParse(event.data);
  if (error) {
    throw new ApiError('invalid_request', z.prettifyError(error));
  }

  const profileId = await handler.findProfileId(context.database, data);
  if (profileId) {
    return withLedger(context, [profileId], ledger =>
      applyOnce(ledger, event, () => handler.apply(ledger, profileId, data)),
    );
  }
  const { applyUnmatched } = handler;
  if (applyUnmatched) {
    return withLedger(context, [], ledger =>
      applyOnce(ledger, event, () => applyUnmatched(ledger, data)),
    );
  }
  context.logger.error(
    { eventId: event.id, type: event.type },
    'Partner event matches no holder',
  );
  throw new ApiError('not_found', 'The event matches no holder');
}
