import type { RailName } from '@orilla/contract/staff/reconciliation';
import { sql } from 'kysely';
import type {
  BalanceRail,
  RailBalance,
} from '../../../server/src/rails/balances/BalanceRail';

/** Sums the sandbox's own records, never the ledger. An imported bank file counts as the bank's record. */
export function createBalanceStandIn(rail: RailName): BalanceRail {
  return {
    async listBalances({ database }) {
      const { rows } = await sql<RailBalance>`
        select currency, sum(amount) as amount
        from (
          select rail, currency, amount from sandbox.rail_movements
          union all
          select rail, currency, -amount from sandbox.payouts where status = 'completed'
          union all
          select 'bills', currency, -amount from sandbox.service_payments
          where is_settled and outcome->>'status' = 'completed'
          union all
          select 'SEPA', 'EUR', amount from sepa_bookings
        ) as movements
        where rail = ${rail}
        group by currency`.execute(database);
      return rows;
    },
  };
}
