import type { PayoutState } from '@orilla/contract/partner/payouts';
import type { Database } from '../../../server/src/database/tables';
import type { PayoutRow } from './tables';

export function toPayoutState({ status, externalRef }: PayoutRow): PayoutState {
  switch (status) {
    case 'pending':
      return { status };
    case 'completed':
      return { status, externalRef };
    case 'failed':
      return { status, reason: 'account_closed' };
    case 'reversed':
      return { status, reason: 'rejected_by_recipient' };
  }
}

export function findPayout(
  database: Database,
  id: string,
): Promise<PayoutRow | undefined> {
  return database
    .selectFrom('sandbox.payouts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}
