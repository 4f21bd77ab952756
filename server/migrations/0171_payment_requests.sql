create table payment_requests (
  id uuid primary key,
  profile_id uuid not null references profiles,
  token_hash bytea not null unique,
  currency text not null,
  network text,
  amount numeric(20, 8) not null check (amount > 0),
  note text,
  -- The deposit or transfer that paid the request.
  transaction_id uuid unique references transactions,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz
);
create index on payment_requests (profile_id, id);
create index on payment_requests (profile_id, currency, amount, expires_at)
  where transaction_id is null and revoked_at is null;
