create table bank_files (
  -- Without its dashes, the id of a payment batch is its MsgId and PmtInfId.
  id uuid primary key,
  name text not null,
  message_type text,
  status text not null,
  -- Compressed and encrypted. Null once purged, and for a file that was too large to download.
  content bytea,
  -- The name, size and modification time on the bank's server, so that each version is fetched once.
  remote_version text unique,
  -- Set for a file that a staff member uploaded.
  approval_id uuid references approvals,
  result jsonb not null,
  problem text,
  reviewed_at timestamptz,
  created_at timestamptz not null
);
create index on bank_files (id) where status = 'ready';
create index on bank_files (id) where problem is not null and reviewed_at is null;
create index on bank_files (created_at) where content is not null;

create table sepa_payouts (
  -- Without its dashes, the id is the EndToEndId.
  id uuid primary key,
  amount numeric(14, 2) not null,
  -- The encrypted order. Only a payout that still has one can join a batch.
  instruction bytea,
  batch_id uuid references bank_files,
  status text not null,
  failure_reason text,
  external_ref text,
  is_debited boolean not null default false,
  constraint batched_once check (instruction is null or batch_id is null)
);
create index on sepa_payouts (id) where instruction is not null;
create index on sepa_payouts (batch_id);

-- Each payment on the account that has been applied to the ledger.
create table sepa_bookings (
  key text primary key,
  entry_key text not null,
  message_type text not null,
  -- Both a notification and a statement have reported it.
  is_confirmed boolean not null default false,
  amount numeric(14, 2) not null,
  booking_date date,
  bank_reference text,
  -- Keyed hashes, so that no name or account number is stored.
  fingerprint bytea not null,
  sender_key bytea
);
create index on sepa_bookings (entry_key);
create index on sepa_bookings (bank_reference, amount, message_type, is_confirmed);
create index on sepa_bookings (fingerprint, message_type, is_confirmed);
create index on sepa_bookings (sender_key) where sender_key is not null;

-- The closing booked balance of each statement of the collection account.
create table sepa_balances (
  date date primary key,
  amount numeric(14, 2) not null,
  file_id uuid not null references bank_files
);
