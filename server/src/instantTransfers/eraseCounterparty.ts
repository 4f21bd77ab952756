import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** Removes the holder's name and username from the other side of each of their transfers. */
export async function eraseCounterparty(
  database: Database,
  profileId: string,
): Promise<void> {
  await sql`
    with other_side (profile_id, transaction_id) as (
      select recipient_profile_id, credit_transaction_id
      from instant_transfers where profile_id = ${profileId}
      union all
      select profile_id, id from instant_transfers where recipient_profile_id = ${profileId}
    ), erased_transactions as (
      update transactions set counterparty = null
      where id in (select transaction_id from other_side)
    ), erased_responses as (
      update idempotency_keys set response_json = response_json::jsonb || '{"counterparty": null}'
      where (profile_id, transaction_id) in (select * from other_side)
    )
    update notices set params = params || '{"counterparty": null}'
    from other_side
    where notices.profile_id = other_side.profile_id
      and params ->> 'transactionId' = other_side.transaction_id::text`.execute(
    database,
  );
}
