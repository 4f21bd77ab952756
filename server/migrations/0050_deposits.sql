create table deposit_references (
  profile_id uuid primary key references profiles,
  reference text not null unique
);

create table local_accounts (
  profile_id uuid not null references profiles,
  currency text not null,
  account_ref text not null,
  alias text,
  bank_name text not null,
  holder_name text not null,
  primary key (profile_id, currency),
  unique (currency, account_ref)
);

-- A sequence never repeats a value, even after a rollback or a deleted row.
create sequence deposit_address_indexes as integer;

create table deposit_addresses (
  -- Null when the holder was erased, or lost in a restore. The address is still watched.
  profile_id uuid references profiles,
  network text not null,
  derivation_index integer not null,
  address text not null,
  primary key (address, network),
  unique (profile_id, network)
);

create table checkouts (
  id uuid primary key,
  profile_id uuid not null references profiles,
  idempotency_key text not null,
  currency text not null,
  amount numeric(20, 8) not null,
  created_at timestamptz not null,
  unique (profile_id, idempotency_key)
);
