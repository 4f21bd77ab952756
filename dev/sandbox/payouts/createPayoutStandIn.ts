import type { Database } from '../../../server/src/database/tables';
import type {
  PayoutRail,
  PayoutRailName,
} from '../../../server/src/rails/payout/PayoutRail';
import { acceptPayout } from './acceptPayout';
import { findPayout, toPayoutState } from './payoutState';

export function createPayoutStandIn(
  database: Database,
  rail: PayoutRailName,
): PayoutRail {
  return {
    async submit({ id, currency, amount, payee }) {
      const payeeName = payee.name;
      await acceptPayout(database, { id, rail, currency, amount, payeeName });
      return { status: 'pending' };
    },
    async enquire(payoutId) {
      const payout = await findPayout(database, payoutId);
      return payout ? toPayoutState(payout) : { status: 'unknown' };
    },
  };
}
