create table plans (
  id uuid primary key,
  profile_id uuid not null references profiles,
  currency text not null,
  version integer not null default 1,
  items jsonb not null,
  funding_currency text not null,
  cost_cap numeric(20, 8),
  schedule jsonb,
  -- The next occurrence, in the time zone of the schedule. Null if there is none or it is paused.
  due_date date,
  -- When a worker next acts: the reminder, then the run, then each retry.
  next_action_at timestamptz,
  retry_count integer not null default 0,
  unique (profile_id, currency),
  check (schedule is null or cost_cap is not null),
  check (schedule is not null or due_date is null),
  check ((due_date is null) = (next_action_at is null))
);
create index on plans (next_action_at) where next_action_at is not null;

create table plan_runs (
  id uuid primary key,
  profile_id uuid not null references profiles,
  -- A run outlives its plan, because notices link to it.
  plan_id uuid references plans on delete set null,
  -- Orders the runs of a plan, which timestamps cannot do if the clock steps back.
  plan_version integer not null,
  -- The occurrence that the run settles. Null for an extra run that the holder started.
  due_date date,
  currency text not null,
  funding_currency text not null,
  cost numeric(20, 8) not null,
  lines jsonb not null,
  transaction_ids uuid[] not null,
  stop_reason text,
  created_at timestamptz not null,
  constraint one_run_per_occurrence unique (plan_id, due_date),
  unique (plan_id, plan_version)
);
create index on plan_runs (profile_id, id);
