create table wallets (
  id uuid primary key,
  profile_id uuid not null references profiles,
  currency text not null,
  -- The sum of the wallet's journal entries.
  balance numeric(20, 8) not null default 0,
  -- The sum of its transactions' holds.
  held_amount numeric(20, 8) not null default 0,
  unique (profile_id, currency)
) with (fillfactor = 70); -- Free space lets a balance update skip the indexes.

create table wallet_restrictions (
  id uuid primary key,
  -- Null restricts the currency's wallet of every holder.
  profile_id uuid references profiles,
  currency text not null,
  status text not null check (status in ('maintenance', 'frozen')),
  -- The text for each locale.
  message jsonb not null,
  starts_at timestamptz not null,
  expected_end_at timestamptz check (expected_end_at is null or status = 'maintenance'),
  ended_at timestamptz
);
create index on wallet_restrictions (profile_id) where ended_at is null;
create index on wallet_restrictions (profile_id, id) where ended_at is not null;
