-- Lets a session download its holder's data once, shortly after a confirmation.
create table export_grants (
  session_id uuid primary key references sessions on delete cascade,
  expires_at timestamptz not null
);

create table sealed_records (
  profile_id uuid primary key references profiles,
  encrypted_archive bytea not null,
  sealed_at timestamptz not null
);
create index on sealed_records (sealed_at);

create index on profiles (erasure_due_at) where erasure_due_at is not null;

-- Only the export and the erasure read these tables by holder.
create index on card_payments (profile_id, id);
create index on suspense_items (profile_id) where profile_id is not null;
