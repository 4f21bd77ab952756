import { idSchema } from '@orilla/contract/common';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { enqueueJob, type Job } from '../jobs/job';
import { withLedger } from '../ledger/withLedger';
import { getProfile } from '../profiles/getProfile';
import { requireRail } from '../rails/requireRail';
import { getCardRow, updateCardRow } from './cardRecords';
import type { CardRow } from './tables';

type CardKey = Pick<CardRow, 'id' | 'profileId'>;

export const syncCardJob: Job<CardKey> = {
  name: 'sync_card',
  payloadSchema: z.object({ id: idSchema, profileId: idSchema }),
};

export function enqueueCardSync(
  database: Database,
  { id, profileId }: CardKey,
): Promise<void> {
  return enqueueJob(database, syncCardJob, { id, profileId });
}

/**
 * Has the processor issue the card, and cancel it if it is cancelled. The processor needs no other
 * status, because this server decides every authorization.
 */
export async function syncCard(
  context: ServerContext,
  { id, profileId }: CardKey,
): Promise<void> {
  const rail = requireRail(context.rails.cards, 'cards');
  const card = await getCardRow(context.database, profileId, id);
  // A cancelled card is issued too: an earlier request may have succeeded with its response lost.
  if (card.last4 === null) {
    const { fullName } = await getProfile(context.database, profileId);
    const { last4, expiry } = await rail.issueCard({
      id,
      program: card.program,
      holderName: fullName,
      deliveryAddress: card.deliveryAddress,
    });
    await withLedger(context, [profileId], ledger =>
      updateCardRow(ledger, card, { last4, expiry }),
    );
  }
  if (card.status === 'cancelled') {
    await rail.cancelCard(id);
  }
}
