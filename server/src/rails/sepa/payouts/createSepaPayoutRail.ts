import { Decimal } from '@orilla/contract/amount';
import type { RailDependencies } from '../../../createContext';
import type { SubmissionResult } from '../../../outgoing/OutgoingKind';
import type { PayoutRail } from '../../payout/PayoutRail';
import type { SepaPayoutRow } from '../tables';
import { encryptInstruction, findPayout } from './payoutRecords';

/** The scheme's limit. A larger payment would make the bank reject its whole batch. */
const MAX_AMOUNT = new Decimal('999999999.99');

function toResult({
  status,
  failureReason,
  externalRef,
}: SepaPayoutRow): SubmissionResult {
  switch (status) {
    case 'pending':
      return { status };
    case 'completed':
      return { status, externalRef: externalRef ?? undefined };
    default:
      return { status, reason: failureReason ?? 'rejected_by_rail' };
  }
}

/** `submit` only queues the payout, for `sendBatches`. */
export function createSepaPayoutRail({
  database,
  settings,
}: RailDependencies): PayoutRail {
  return {
    async submit(payout) {
      if (MAX_AMOUNT.lt(payout.amount)) {
        return { status: 'failed', reason: 'rejected_by_rail' };
      }
      await database
        .insertInto('sepaPayouts')
        .values({
          id: payout.id,
          amount: payout.amount,
          instruction: encryptInstruction(settings, payout),
          status: 'pending',
        })
        .onConflict(conflict => conflict.column('id').doNothing())
        .execute();
      return { status: 'pending' };
    },
    async enquire(payoutId) {
      const payout = await findPayout(database, payoutId);
      return payout ? toResult(payout) : { status: 'unknown' };
    },
  };
}
