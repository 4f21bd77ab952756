import { ApiError } from '@orilla/contract/errors';
import { isTrackable } from '@orilla/contract/tracking';
import type { Receipt } from '@orilla/contract/transactions';
import { addDays } from 'date-fns/addDays';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { TransactionRow } from '../ledger/tables';
import { buildLinkUrl, computeTokenHash } from '../publicPages/linkTokens';

export const TRACKING_PAGE_PATH = '/track';
export const TRACKING_VALIDITY_DAYS = 90;

/** Returns the URL of the payment's link. A revoked or expired link is never revived. */
export async function ensureTrackingLink(
  { database, settings, clock }: ServerContext,
  profileId: string,
  transactionId: string,
): Promise<string> {
  const transaction = await database
    .selectFrom('transactions')
    .select('type')
    .where('id', '=', transactionId)
    .where('profileId', '=', profileId)
    .executeTakeFirst();
  if (!transaction || !isTrackable(transaction)) {
    throw new ApiError(
      'not_found',
      `No outgoing payment has the id "${transactionId}"`,
    );
  }
  await database
    .deleteFrom('trackingLinks')
    .where('transactionId', '=', transactionId)
    .where('expiresAt', '<=', clock.now())
    .execute();

  const id = uuidv7();
  const expiresAt = addDays(clock.now(), TRACKING_VALIDITY_DAYS);
  const tokenHash = computeTokenHash(settings, id);
  const link = await database
    .insertInto('trackingLinks')
    .values({ id, profileId, transactionId, tokenHash, expiresAt })
    .onConflict(conflict =>
      conflict.column('transactionId').doUpdateSet({ expiresAt }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return buildLinkUrl(settings, TRACKING_PAGE_PATH, link.id);
}

/** Revokes all of the holder's links, unless `filter` names a transaction. */
export async function revokeTrackingLinks(
  database: Database,
  filter: { profileId: string; transactionId?: string },
): Promise<void> {
  await database
    .deleteFrom('trackingLinks')
    .where(({ and }) => and(filter))
    .execute();
}

export async function purgeExpiredLinks({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database
    .deleteFrom('trackingLinks')
    .where('expiresAt', '<=', clock.now())
    .execute();
}

export async function getTrackingSection(
  database: Database,
  transaction: TransactionRow,
): Promise<Pick<Receipt, 'hasTrackingLink'> | undefined> {
  if (!isTrackable(transaction)) {
    return undefined;
  }
  const link = await database
    .selectFrom('trackingLinks')
    .select('id')
    .where('transactionId', '=', transaction.id)
    .executeTakeFirst();
  return link && { hasTrackingLink: true };
}
