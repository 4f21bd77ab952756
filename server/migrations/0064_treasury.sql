create table treasury_price_changes (
  id uuid primary key,
  currency text not null,
  units_per_euro numeric not null,
  previous_units_per_euro numeric,
  staff_id uuid not null references staff_members,
  approver_id uuid references staff_members,
  created_at timestamptz not null
);
create index on treasury_price_changes (currency, created_at);

-- Trades made outside Orilla to cover the house's exposure.
create table treasury_trades (
  approval_id uuid primary key references approvals,
  currency text not null,
  -- Negative for a sale.
  amount numeric not null
);

-- While the exposure is over its limit, the side of a quote that the currency may not be on.
alter table prices add column paused_side text check (paused_side in ('from', 'to'));
