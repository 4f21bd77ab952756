create table balance_letters (
  id uuid primary key,
  profile_id uuid not null references profiles,
  token_hash bytea not null unique,
  locale text not null,
  time_zone text not null,
  iban text,
  -- Each wallet's available balance and its euro value at created_at.
  balances jsonb not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on balance_letters (profile_id, id);
