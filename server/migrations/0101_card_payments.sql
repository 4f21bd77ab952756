-- The network messages of each purchase. Its hold and its debit are derived from them.
create table card_events (
  card_id uuid not null references cards,
  purchase_id text collate "C" not null,
  kind text collate "C" not null,
  id text collate "C" not null,
  profile_id uuid not null,
  merchant_amount numeric not null,
  billing_amount numeric(14, 2) not null,
  decline_reason text,
  received_at timestamptz not null,
  primary key (card_id, purchase_id, kind, id)
);

create table card_payments (
  -- The id of its transaction.
  id uuid primary key,
  profile_id uuid not null,
  card_id uuid not null references cards,
  purchase_id text collate "C" not null,
  kind text not null check (kind in ('purchase', 'decline', 'refund')),
  merchant jsonb not null,
  channel text not null,
  -- Keeps the decimal places of its currency.
  merchant_amount numeric not null,
  merchant_currency text not null,
  billing_amount numeric(14, 2) not null,
  billing_currency text not null,
  -- The part of billing_amount that counts towards the card's monthly limit.
  spent_amount numeric(14, 2) not null,
  -- The pinned prices, in units per euro.
  wallet_price numeric not null,
  billing_price numeric not null,
  decline_reason text,
  -- Null unless the transaction holds money.
  hold_expires_at timestamptz,
  dispute_ticket_id uuid references tickets on delete set null,
  created_at timestamptz not null
);

create index on card_payments (card_id, id);
create index on card_payments (card_id, created_at) include (spent_amount);
create unique index on card_payments (card_id, purchase_id) where kind = 'purchase';
create index on card_payments (hold_expires_at) where hold_expires_at is not null;
create index on card_payments (dispute_ticket_id) where dispute_ticket_id is not null;
