-- Money that moved on a rail and matches no holder or payment.
create table suspense_items (
  id uuid primary key,
  rail text not null,
  key text not null,
  currency text not null,
  -- Negative for money that left the rail's account.
  amount numeric(20, 8) not null check (amount <> 0),
  reason text not null,
  status text not null,
  counterparty text,
  sender_account text,
  description text,
  external_ref text,
  -- The latest request to resolve the item.
  approval_id uuid references approvals,
  -- The holder to whom the item was assigned.
  profile_id uuid references profiles,
  return_payout_id uuid unique,
  created_at timestamptz not null,
  resolved_at timestamptz,
  unique (rail, key)
);
create index on suspense_items (status, id);
