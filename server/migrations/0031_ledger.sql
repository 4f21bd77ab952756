create table transactions (
  id uuid primary key,
  profile_id uuid not null,
  wallet_id uuid not null references wallets,
  type text collate "C" not null,
  currency text collate "C" not null,
  status text collate "C" not null,
  amount numeric(20, 8) not null,
  held_amount numeric(20, 8) not null,
  -- The euro value that counts towards the limit of an unverified holder.
  unverified_value numeric,
  queued boolean not null,
  failure_reason text,
  counterparty text,
  external_ref text,
  exchange_id uuid,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  completed_at timestamptz,
  constraint only_pending_transactions_hold
    check (held_amount = 0 or (held_amount > 0 and status = 'pending'))
);
create index on transactions (profile_id, id);
create index on transactions (profile_id, currency, type, status, id);
create index on transactions (profile_id, created_at) where unverified_value is not null;
create index on transactions (id) where queued;

create table journal_entries (
  journal_id uuid not null,
  entry_index smallint not null,
  -- Both are null in a journal between two house accounts.
  profile_id uuid,
  transaction_id uuid,
  wallet_id uuid,
  house_account text,
  currency text not null,
  amount numeric(20, 8) not null,
  created_at timestamptz not null,
  primary key (journal_id, entry_index),
  constraint entry_has_one_account check ((wallet_id is null) <> (house_account is null))
);
create index on journal_entries (wallet_id, created_at) where wallet_id is not null;

-- A journal's entries are inserted by one statement, so the check reads no table.
create function apply_journal_entries() returns trigger language plpgsql as $$
declare
  total record;
begin
  if exists (select from new_entries group by journal_id, currency having sum(amount) <> 0) then
    raise check_violation using message = 'A journal must sum to zero in each currency';
  end if;
  for total in
    select wallet_id, currency, sum(amount) as amount
    from new_entries where wallet_id is not null group by wallet_id, currency
  loop
    update wallets set balance = balance + total.amount
    where id = total.wallet_id and currency = total.currency;
    if not found then
      raise foreign_key_violation
        using message = format('No %s wallet has the id %s', total.currency, total.wallet_id);
    end if;
  end loop;
  return null;
end $$;

create trigger apply_entries after insert on journal_entries
  referencing new table as new_entries
  for each statement execute function apply_journal_entries();

create function apply_hold() returns trigger language plpgsql as $$
begin
  update wallets set held_amount = held_amount + new.held_amount - coalesce(old.held_amount, 0)
  where id = new.wallet_id;
  return null;
end $$;

create trigger apply_new_hold after insert on transactions
  for each row when (new.held_amount <> 0) execute function apply_hold();
create trigger apply_changed_hold after update on transactions
  for each row when (new.held_amount <> old.held_amount) execute function apply_hold();

create function reject_statement() returns trigger language plpgsql as $$
begin
  raise restrict_violation using message = format('%s is not allowed on %s', tg_op, tg_table_name);
end $$;

create trigger append_only before update or delete or truncate on journal_entries
  for each statement execute function reject_statement();
create trigger never_deleted before delete or truncate on transactions
  for each statement execute function reject_statement();
