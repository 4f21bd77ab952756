import { ApiError } from '@orilla/contract/errors';
import type { Session } from '../auth/Session';
import { requireProfileId } from '../auth/sessionGuards';
import type { Database } from '../database/tables';
import type { TicketScope } from './ticketRecords';

export interface HolderScope extends TicketScope {
  profileId: string;
}

/**
 * A sign-in that a lock has stopped may still contact support, and sees only its own tickets.
 * `pinLockedUntil` stays set until a correct PIN, so the conversation outlasts the lock.
 */
export async function getHolderScope(
  database: Database,
  session: Session,
): Promise<HolderScope> {
  const profileId = requireProfileId(session);
  if (session.stage === 'active') {
    return { profileId };
  }
  await database
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', profileId)
    .where(builder =>
      builder('pinLockedUntil', 'is not', null).or('lockedAt', 'is not', null),
    )
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'pin_required',
          'Tickets require a proved or a locked PIN',
        ),
    );
  return { profileId, unprovedSessionId: session.id };
}
