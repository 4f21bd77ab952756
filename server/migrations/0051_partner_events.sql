create table partner_events (
  id text primary key,
  type text not null,
  -- Sent again when the partner repeats the event.
  response jsonb not null default '{}',
  received_at timestamptz not null
);
