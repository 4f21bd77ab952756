import { idSchema } from '@orilla/contract/common';
import type { LiveEvent } from '@orilla/contract/liveEvents';
import { walletRoutes } from '@orilla/contract/wallets';
import { uuidv7 } from 'uuidv7';
import { z } from 'zod';
import { getSecondsUntil } from '../clock';
import type { ServerContext } from '../context';
import { postQueuedDepositsJob } from '../incoming/postQueuedDeposits';
import { enqueueJob, type Job } from '../jobs/job';
import { assertHolderLocked } from '../ledger/assertHolderLocked';
import type { Ledger } from '../ledger/withLedger';
import { announceRestrictionJob } from '../notices/announceRestriction';
import type { WalletRestrictionRow } from './tables';

/** A null `profileId` restricts the currency for every holder. `startsAt` defaults to now. */
export type NewRestriction = Pick<
  WalletRestrictionRow,
  'profileId' | 'currency' | 'status' | 'message'
> &
  Partial<Pick<WalletRestrictionRow, 'startsAt' | 'expectedEndAt'>>;

type Audience = Pick<WalletRestrictionRow, 'profileId'>;

export const publishWalletStatusJob: Job<Audience> = {
  name: 'publish_wallet_status',
  payloadSchema: z.object({ profileId: idSchema.nullable() }),
};

export async function publishWalletStatus(
  { live }: ServerContext,
  { profileId }: Audience,
): Promise<void> {
  const event: LiveEvent = {
    type: 'changed',
    paths: [walletRoutes.listWallets.path],
  };
  if (profileId) {
    live.publish(profileId, event);
  } else {
    live.broadcast(event);
  }
}

/** The restriction lasts until `endRestriction`; `expectedEndAt` only informs the holder. */
export async function startRestriction(
  ledger: Ledger,
  { startsAt = ledger.now, ...details }: NewRestriction,
): Promise<WalletRestrictionRow> {
  const { database, now } = ledger;
  const { profileId } = details;
  if (profileId) {
    assertHolderLocked(ledger, profileId);
  }
  const id = uuidv7();
  const delaySeconds = getSecondsUntil(startsAt, now);
  await enqueueJob(
    database,
    publishWalletStatusJob,
    { profileId },
    { delaySeconds },
  );
  await enqueueJob(
    database,
    announceRestrictionJob,
    { restrictionId: id, event: 'start' },
    { delaySeconds },
  );
  return database
    .insertInto('walletRestrictions')
    .values({ ...details, id, startsAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns undefined if the restriction is unknown or has already ended. */
export async function endRestriction(
  { database, now }: Ledger,
  id: string,
): Promise<WalletRestrictionRow | undefined> {
  const restriction = await database
    .updateTable('walletRestrictions')
    .set({ endedAt: now })
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (restriction) {
    await enqueueJob(database, publishWalletStatusJob, {
      profileId: restriction.profileId,
    });
    await enqueueJob(database, postQueuedDepositsJob, {});
    await enqueueJob(database, announceRestrictionJob, {
      restrictionId: id,
      event: 'end',
    });
  }
  return restriction;
}
