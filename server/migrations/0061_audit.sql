-- Holds ids only, so that it outlives the erasure of a holder's personal data.
create table audit_entries (
  id uuid primary key,
  action text not null check (action ~ '^[a-z_]+$'),
  -- Null for a command run on the server.
  staff_id uuid references staff_members,
  profile_id uuid,
  target_id uuid,
  created_at timestamptz not null
);
create index on audit_entries (staff_id, id);
create index on audit_entries (profile_id, id) where profile_id is not null;

create trigger append_only before update or delete or truncate on audit_entries
  for each statement execute function reject_statement();
