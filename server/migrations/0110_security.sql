create table security_events (
  profile_id uuid not null references profiles on delete cascade,
  id uuid not null,
  type text not null,
  device_name text,
  created_at timestamptz not null,
  primary key (profile_id, id)
);

create table lock_codes (
  profile_id uuid primary key references profiles on delete cascade,
  code_hash bytea not null unique,
  created_at timestamptz not null
);

-- A reset that is waiting. Completing or cancelling it deletes its row.
create table pin_resets (
  profile_id uuid primary key references profiles on delete cascade,
  pin_hash text not null,
  effective_at timestamptz not null
);
