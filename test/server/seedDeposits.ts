import type { ServerContext } from '../../server/src/context';

/** Books `count` euro deposits over the last 300 days. Deposit n is for n cents. */
export async function seedDeposits(
  { pool, clock }: ServerContext,
  profileId: string,
  count: number,
): Promise<void> {
  await pool.query(
    `with deposits as (
       insert into transactions (
         id, profile_id, wallet_id, currency, type, status, amount, held_amount, queued,
         counterparty, created_at, updated_at, completed_at
       )
       select
         (lpad(to_hex((extract(epoch from time) * 1000)::bigint), 12, '0') || '70008'
           || left(md5(profile_id::text || number), 15))::uuid,
         profile_id, id, currency, 'deposit', 'completed', number / 100.0, 0, false,
         'Estudio Muñoz ' || number, time, time, time
       from wallets, generate_series(1, $2::int) as number,
         lateral (select $3::timestamptz - ($2 - number) * (interval '7200 hours' / $2)) as booking (time)
       where profile_id = $1 and currency = 'EUR'
       returning *
     )
     insert into journal_entries (
       journal_id, entry_index, profile_id, transaction_id, wallet_id, house_account, currency,
       amount, created_at
     )
     select id, entry_index, profile_id, id, entry.wallet_id, house_account, currency,
       entry.amount, created_at
     from deposits, lateral (
       values (0, null, 'rail:test', -amount), (1, wallet_id, null, amount)
     ) as entry (entry_index, wallet_id, house_account, amount)`,
    [profileId, count, clock.now()],
  );
}
