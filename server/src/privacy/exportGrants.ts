import type { Confirmation } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { addMinutes } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { HolderSession } from '../auth/Session';
import { verifyConfirmation } from '../auth/verifyConfirmation';
import type { ServerContext } from '../context';
import { withTransaction } from '../database/withTransaction';
import { sendNotice } from '../notices/sendNotice';
import { recordSecurityEvent } from '../security/securityLog';

export const MAX_EXPORTS_PER_HOUR = 10;
export const GRANT_LIFETIME_MINUTES = 5;

export async function createExportGrant(
  context: ServerContext,
  session: HolderSession,
  confirmation: Confirmation,
): Promise<void> {
  await verifyConfirmation(context, session, confirmation);
  await consumeRateLimit(context, {
    name: 'exports per holder',
    subject: session.profileId,
    maxCount: MAX_EXPORTS_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  const expiresAt = addMinutes(context.clock.now(), GRANT_LIFETIME_MINUTES);
  await withTransaction(context, async transaction => {
    await transaction.database
      .insertInto('exportGrants')
      .values({ sessionId: session.id, expiresAt })
      .onConflict(conflict =>
        conflict.column('sessionId').doUpdateSet({ expiresAt }),
      )
      .execute();
    await recordSecurityEvent(transaction, session, 'data_exported');
    await sendNotice(transaction, session.profileId, { kind: 'data_exported' });
  });
}

export async function consumeExportGrant(
  { database, clock }: ServerContext,
  sessionId: string,
): Promise<void> {
  await database
    .deleteFrom('exportGrants')
    .where('sessionId', '=', sessionId)
    .where('expiresAt', '>', clock.now())
    .returning('sessionId')
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'forbidden',
          'Each download needs a recent POST /profile/export',
        ),
    );
}
