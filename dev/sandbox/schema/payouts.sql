create table if not exists sandbox.payouts (
  id uuid primary key,
  -- Null for a return of unmatched money.
  profile_id uuid,
  rail text not null,
  currency text not null,
  amount numeric not null,
  payee_name text not null,
  external_ref text not null,
  status text not null
);

create index if not exists payouts_by_holder on sandbox.payouts (profile_id, id);

create table if not exists sandbox.payout_scenarios (
  profile_id uuid primary key,
  scenario text not null
);
