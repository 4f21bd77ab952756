create table chain_cursors (
  network text primary key,
  -- Every transfer up to this block is posted.
  final_block integer not null,
  -- Every later block up to this one was read once, for pending deposits.
  sighted_block integer not null
);

-- Deposits that are shown as pending, and the block by which they must be final.
create table chain_sightings (
  network text not null,
  key text not null,
  block_number integer not null,
  primary key (network, key)
);

-- The tokens on each deposit address at the cursor's final block.
create table unswept_balances (
  network text not null,
  address text not null,
  currency text not null,
  units numeric(78) not null,
  last_sweep_at timestamptz,
  primary key (network, address, currency),
  foreign key (address, network) references deposit_addresses
);
create index on unswept_balances (network, units) where units > 0;

create table chain_transfers (
  -- For a payout, the payout's id.
  id uuid primary key,
  network text not null,
  purpose text not null check (purpose in ('payout', 'sweep', 'gas')),
  sender text not null,
  -- Null when the sender is the hot wallet.
  derivation_index integer,
  recipient text not null,
  asset text not null,
  units numeric(78) not null check (units > 0),
  status text not null default 'queued'
    check (status in ('queued', 'signed', 'mined', 'completed', 'failed')),
  is_open boolean generated always as (status in ('queued', 'signed', 'mined')) stored,
  attempt_count integer not null default 0,
  nonce integer,
  -- The most that the latest attempt is expected to cost, in units of the network's coin.
  max_fee numeric(78) not null default 0,
  final_hash text,
  created_at timestamptz not null,
  unique (network, sender, nonce)
);
create index on chain_transfers (network, id) where is_open;
create unique index on chain_transfers (network, sender, recipient, asset)
  where is_open and purpose <> 'payout';

-- Signed transactions. Each is committed before it is broadcast.
create table chain_attempts (
  hash text primary key,
  transfer_id uuid not null references chain_transfers,
  attempt_number integer not null,
  serialized text not null,
  expires_at timestamptz,
  signed_at timestamptz not null,
  unique (transfer_id, attempt_number)
);

-- Evidence that the database lacks part of our history. An open alert stops all signing.
create table chain_alerts (
  id uuid primary key,
  network text not null,
  key text not null,
  details jsonb not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  unique (network, key)
);
create index on chain_alerts (network) where resolved_at is null;
