-- An action that is applied only when a second staff member approves it.
create table approvals (
  id uuid primary key,
  kind text not null,
  payload jsonb not null,
  profile_id uuid references profiles,
  requester_id uuid not null references staff_members,
  decider_id uuid references staff_members,
  decision text check (decision in ('approved', 'rejected')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  constraint decision_has_decider check ((decision is null) = (decider_id is null)),
  constraint approver_is_not_requester check (decision <> 'approved' or decider_id <> requester_id)
);
create index on approvals (id) where decision is null;
