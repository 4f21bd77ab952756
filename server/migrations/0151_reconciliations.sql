create table reconciliations (
  id uuid primary key,
  fingerprint text not null default get_database_fingerprint(),
  report jsonb not null,
  created_at timestamptz not null
);
