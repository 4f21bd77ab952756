import { sql } from 'kysely';
import type { Database } from '../../../database/tables';

/**
 * Run after a restore, before a worker starts. The bank may already have any payout that the
 * backup shows as unsent, so none of them is sent: each waits for the bank's report or for staff.
 */
export async function quarantinePayouts(database: Database): Promise<void> {
  await sql`
    insert into sepa_payouts (id, amount, status)
    select id, -amount, 'pending' from outgoing_payments join transactions using (id)
    where rail = 'SEPA' and status = 'pending'
    union all
    select return_payout_id, amount, 'pending' from suspense_items
    where rail = 'SEPA' and status = 'returning'
    on conflict (id) do update set instruction = null`.execute(database);
  await database
    .updateTable('bankFiles')
    .set({
      status: 'unconfirmed',
      problem:
        'The file may have been sent after the backup was taken, so it is not sent again. If no reply arrives, ask the bank.',
    })
    .where('status', '=', 'ready')
    .execute();
}
