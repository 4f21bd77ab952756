create table tracking_links (
  id uuid primary key,
  profile_id uuid not null references profiles,
  transaction_id uuid not null unique references transactions,
  token_hash bytea not null unique,
  expires_at timestamptz not null
);
create index on tracking_links (profile_id, id);
create index on tracking_links (expires_at);
