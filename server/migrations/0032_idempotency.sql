create table idempotency_keys (
  profile_id uuid not null,
  key text collate "C" not null,
  -- Both are null for a key that was cancelled before its request arrived.
  fingerprint text,
  response_json text,
  transaction_id uuid,
  created_at timestamptz not null,
  primary key (profile_id, key)
);
