create table usernames (
  -- A transfer names this id, so it cannot reach a later owner of the username.
  id uuid primary key,
  username text collate "C" not null unique,
  -- Null once the holder is erased.
  profile_id uuid references profiles,
  -- A released username stays reserved for its last owner until its row is purged.
  released_at timestamptz
);
create unique index on usernames (profile_id) where released_at is null;
create index on usernames (profile_id);
create index on usernames (released_at) where released_at is not null;

create table instant_transfers (
  -- The sender's transaction.
  id uuid primary key references transactions,
  profile_id uuid not null references profiles,
  recipient_profile_id uuid not null references profiles,
  credit_transaction_id uuid not null references transactions,
  username_id uuid not null
);
create index on instant_transfers (profile_id, id);
create index on instant_transfers (recipient_profile_id);
