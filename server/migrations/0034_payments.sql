create table incoming_deposits (
  rail text not null,
  key text not null,
  -- Both are null when a recall arrived before its deposit.
  profile_id uuid references profiles,
  transaction_id uuid unique references transactions deferrable initially deferred,
  primary key (rail, key)
);

create table outgoing_payments (
  -- The id of the transaction, which is also the payment's id at its rail.
  id uuid primary key references transactions,
  profile_id uuid not null references profiles,
  kind text not null,
  rail text not null,
  attempt_count integer not null default 0,
  -- Committed before the first call to the rail. From then on only the rail releases the hold.
  submitted_at timestamptz,
  expected_at timestamptz not null,
  -- Why an agent must look at the payment.
  flag text check (flag in ('overdue', 'conflict'))
);
create index on outgoing_payments (id) where flag is not null;

create table outgoing_payment_events (
  id uuid primary key,
  payment_id uuid not null references outgoing_payments,
  type text not null,
  created_at timestamptz not null
);
create index on outgoing_payment_events (payment_id, id);

create table payouts (
  id uuid primary key references outgoing_payments,
  profile_id uuid not null references profiles,
  beneficiary_id uuid not null references beneficiaries,
  created_at timestamptz not null
);
create index on payouts (profile_id, created_at);
