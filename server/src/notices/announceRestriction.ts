import { idSchema } from '@orilla/contract/common';
import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { withTransaction } from '../database/withTransaction';
import { enqueueJob, type Job } from '../jobs/job';
import type { WalletRestrictionRow } from '../wallets/tables';
import { sendNotice } from './sendNotice';

export const HOLDERS_PER_BATCH = 200;

const NOTICE_KINDS = {
  maintenance: { start: 'maintenance_started', end: 'maintenance_ended' },
  frozen: { start: 'wallet_frozen', end: 'wallet_unfrozen' },
} as const;

const payloadSchema = z.object({
  restrictionId: idSchema,
  event: z.enum(['start', 'end']),
  /** The last holder of the previous batch. */
  afterProfileId: idSchema.optional(),
});
type Payload = z.infer<typeof payloadSchema>;

export const announceRestrictionJob: Job<Payload> = {
  name: 'announce_restriction',
  payloadSchema,
};

function getDeduplicationKey(
  restrictionId: string,
  event: Payload['event'],
): string {
  return `restriction:${restrictionId}:${event}`;
}

/** The start of a whole currency's restriction goes to holders with a balance, and any end to those who got the start. */
async function listRecipientIds(
  database: Database,
  { id, profileId, currency }: WalletRestrictionRow,
  { event, afterProfileId = NIL_UUID }: Payload,
): Promise<string[]> {
  let query = database
    .selectFrom('wallets')
    .select('profileId')
    .where('currency', '=', currency)
    .where('profileId', '>', afterProfileId);
  if (profileId) {
    query = query.where('profileId', '=', profileId);
  }
  if (event === 'end') {
    query = query.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('notices')
          .whereRef('notices.profileId', '=', 'wallets.profileId')
          .where('notices.profileId', '>', afterProfileId)
          .where('deduplicationKey', '=', getDeduplicationKey(id, 'start')),
      ),
    );
  } else if (!profileId) {
    query = query.where('balance', '<>', '0');
  }
  const rows = await query
    .orderBy('profileId')
    .limit(HOLDERS_PER_BATCH)
    .execute();
  return rows.map(row => row.profileId);
}

/** Notifies one batch of holders, and enqueues the next. */
export function announceRestriction(
  context: ServerContext,
  payload: Payload,
): Promise<void> {
  const { restrictionId, event } = payload;
  return withTransaction(context, async transaction => {
    const { database } = transaction;
    // The lock delays the restriction's end, whose notices must follow this batch.
    const restriction = await database
      .selectFrom('walletRestrictions')
      .selectAll()
      .where('id', '=', restrictionId)
      .forShare()
      .executeTakeFirst();
    if (!restriction || (event === 'start' && restriction.endedAt)) {
      return;
    }
    const { status, currency, message } = restriction;
    const profileIds = await listRecipientIds(database, restriction, payload);
    for (const profileId of profileIds) {
      await sendNotice(
        transaction,
        profileId,
        { kind: NOTICE_KINDS[status][event], currency, message },
        { deduplicationKey: getDeduplicationKey(restrictionId, event) },
      );
    }
    if (profileIds.length === HOLDERS_PER_BATCH) {
      await enqueueJob(database, announceRestrictionJob, {
        ...payload,
        afterProfileId: profileIds.at(-1),
      });
    }
  });
}
