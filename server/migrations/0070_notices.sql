create table notices (
  profile_id uuid not null references profiles,
  id uuid not null,
  kind text not null,
  params jsonb not null,
  is_read boolean not null,
  deduplication_key text,
  created_at timestamptz not null,
  primary key (profile_id, id)
);
create index on notices (profile_id, id) where not is_read;
create unique index on notices (profile_id, deduplication_key) where deduplication_key is not null;
