create table pins (
  profile_id uuid primary key references profiles on delete cascade,
  hash text not null,
  failure_count integer not null default 0,
  -- Locks since the last correct PIN.
  lock_count integer not null default 0,
  -- Failures of new sign-ins since one last succeeded.
  sign_in_failure_count integer not null default 0
);

-- One row for each sign-in. Ending a sign-in deletes its row.
create table sessions (
  id uuid primary key,
  email text not null,
  profile_id uuid references profiles on delete cascade,
  stage text not null check (stage in ('onboarding', 'pin_required', 'active')),
  token_hash bytea not null unique,
  token_expires_at timestamptz not null,
  refresh_family_hash bytea not null unique,
  refresh_token_hash bytea not null,
  -- Set from a rotation until the first use of its new tokens.
  previous_refresh_token_hash bytea,
  device_name text,
  device_secret_hash bytea,
  verified_phone text,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  last_used_at timestamptz not null default now(),
  check ((profile_id is null) = (stage = 'onboarding'))
);
create index on sessions (profile_id);
create index on sessions (email) where profile_id is null;
create index on sessions (refreshed_at);

create table one_time_codes (
  -- Keyed hash of the purpose, recipient and scope.
  key bytea primary key,
  code_hash bytea not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table rate_limits (
  -- Keyed hash of the limit's name and subject.
  key bytea primary key,
  use_count integer not null,
  expires_at timestamptz not null
);
