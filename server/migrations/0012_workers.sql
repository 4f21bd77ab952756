create table worker_heartbeats (
  pool_id text primary key,
  seen_at timestamptz not null
);
