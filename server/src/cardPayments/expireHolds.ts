import { emptySchema } from '@orilla/contract/common';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { withLedger } from '../ledger/withLedger';
import { applyPurchaseEvent } from './applyPurchaseEvent';

export const expireHoldsJob: Job = {
  name: 'expire_card_holds',
  payloadSchema: emptySchema,
  schedule: '*/15 * * * *',
};

/** Releases the holds whose expiry the processor has not reported. */
export async function expireHolds(context: ServerContext): Promise<void> {
  const purchases = await context.database
    .selectFrom('cardPayments')
    .select(['profileId', 'cardId', 'purchaseId'])
    .where('holdExpiresAt', '<=', context.clock.now())
    .execute();
  for (const { profileId, ...purchase } of purchases) {
    await withLedger(context, [profileId], ledger =>
      applyPurchaseEvent(ledger, profileId, 'expiry', {
        ...purchase,
        id: expireHoldsJob.name,
      }),
    );
  }
}
