create table staff_members (
  id uuid primary key,
  email text not null unique,
  full_name text not null,
  role text not null check (role in ('agent', 'admin')),
  is_disabled boolean not null default false,
  encrypted_totp_secret bytea not null,
  -- The time step of the last accepted code. A code is accepted only for a later step.
  last_totp_step integer not null,
  -- Wrong authenticator codes since the last accepted one.
  totp_failure_count integer not null,
  -- Set until the first sign-in with the current secret.
  enrolment_token_hash bytea unique,
  enrolment_expires_at timestamptz not null,
  last_sign_in_at timestamptz
);

create table staff_sessions (
  id uuid primary key,
  staff_id uuid not null references staff_members,
  token_hash bytea not null unique,
  -- A challenge has proved only the mailbox.
  stage text not null check (stage in ('challenge', 'active')),
  expires_at timestamptz not null
);
create index on staff_sessions (staff_id);
