import { idParamsSchema } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import {
  payoutSettledEvent,
  type PayoutOutcome,
} from '@orilla/contract/partner/payouts';
import type { ServerContext } from '../../../server/src/context';
import type { Job } from '../../../server/src/jobs/job';
import { settleOutgoingPayment } from '../../../server/src/outgoing/settleOutgoingPayment';
import { enqueuePartnerEvent } from '../partner/partnerEvents';
import { settledStatusSchema, type SettledStatus } from './contract';
import { findPayout, toPayoutState } from './payoutState';
import type { PayoutRow } from './tables';

const PREVIOUS_STATUSES: Record<SettledStatus, PayoutRow['status'][]> = {
  completed: ['pending'],
  failed: ['pending'],
  reversed: ['pending', 'completed'],
};

interface Settlement {
  id: string;
  status: SettledStatus;
}

export const settlePayoutJob: Job<Settlement> = {
  name: 'sandbox_settle_payout',
  payloadSchema: idParamsSchema.extend({ status: settledStatusSchema }),
};

/** Changes the status unless it is already final, then reports the current one to the server. */
export async function settlePayout(
  context: ServerContext,
  { id, status }: Settlement,
): Promise<void> {
  const { database } = context;
  await database
    .updateTable('sandbox.payouts')
    .set({ status })
    .where('id', '=', id)
    .where('status', 'in', PREVIOUS_STATUSES[status])
    .execute();

  const payout = await findPayout(database, id);
  if (!payout) {
    throw new ApiError('not_found', `No rail has received the payout ${id}`);
  }
  const outcome = toPayoutState(payout) as PayoutOutcome;
  if (payout.rail === 'AR' || payout.rail === 'PE') {
    await enqueuePartnerEvent(database, payoutSettledEvent, { id, outcome });
  } else {
    await settleOutgoingPayment(context, id, outcome);
  }
}
