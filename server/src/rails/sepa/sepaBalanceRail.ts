import { sql } from 'kysely';
import type { BalanceRail, RailBalance } from '../balances/BalanceRail';

/**
 * The closing balance of the latest statement, plus what the bank has reported since: the entries
 * of notifications, and the payouts that only a status report has completed.
 */
export const sepaBalanceRail: BalanceRail = {
  async listBalances({ database }) {
    const { rows } = await sql<RailBalance>`
      select 'EUR' as currency, date as statement_date, amount + (
        select coalesce(sum(amount), 0) from sepa_bookings
        where message_type = 'camt.054' and not is_confirmed
          and (booking_date is null or booking_date > sepa_balances.date)
      ) - (
        select coalesce(sum(amount), 0) from sepa_payouts
        where status in ('completed', 'reversed') and not is_debited
      ) as amount
      from sepa_balances order by date desc limit 1`.execute(database);
    if (rows.length === 0) {
      throw new Error('No camt.053 statement has been imported');
    }
    return rows;
  },
};
