import { addMinutes } from 'date-fns/addMinutes';
import { recordAudit } from '../audit/recordAudit';
import type { ServerContext } from '../context';
import { withTransaction } from '../database/withTransaction';
import type { StaffSession } from '../staff/StaffSession';

export const CLAIM_MINUTES = 10;

/**
 * Returns the id of the claimed check, or null if none is free. A claim only steers colleagues
 * to other checks: any staff member may still decide this one.
 */
export function claimNextCheck(
  context: ServerContext,
  session: StaffSession,
): Promise<string | null> {
  const now = context.clock.now();
  return withTransaction(context, async transaction => {
    const check = await transaction.database
      .selectFrom('kycChecks')
      .select(['id', 'profileId'])
      .where('status', '=', 'pending')
      .where(builder =>
        builder.or([
          builder('claimedBy', 'is', null),
          builder('claimedBy', '=', session.staffId),
          builder('claimedUntil', '<=', now),
        ]),
      )
      .orderBy('id')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!check) {
      return null;
    }

    await transaction.database
      .updateTable('kycChecks')
      .set({
        claimedBy: session.staffId,
        claimedUntil: addMinutes(now, CLAIM_MINUTES),
      })
      .where('id', '=', check.id)
      .execute();
    await recordAudit(transaction, session, {
      action: 'identity_check_claimed',
      profileId: check.profileId,
      targetId: check.id,
    });
    return check.id;
  });
}
