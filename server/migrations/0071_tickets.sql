create table tickets (
  id uuid primary key,
  profile_id uuid not null references profiles,
  topic text not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  linked_wallet_id uuid references wallets,
  linked_transaction_id uuid references transactions,
  device_model text,
  -- The session that opened the ticket, if it had not proved the PIN.
  unproved_session_id uuid,
  created_at timestamptz not null,
  status_changed_at timestamptz(3) not null
);
create index on tickets (profile_id, status_changed_at, id);
create index on tickets (status_changed_at, id);
create index on tickets (status, status_changed_at, id);
create index on tickets (topic, status_changed_at, id);
create index on tickets (status, topic, status_changed_at, id);

create table ticket_messages (
  id uuid primary key,
  ticket_id uuid not null references tickets on delete cascade,
  message_index smallint not null,
  profile_id uuid not null references profiles,
  author text not null check (author in ('user', 'agent')),
  -- Null for the holder's messages and for automatic ones.
  staff_id uuid references staff_members,
  body text not null,
  client_message_id uuid,
  created_at timestamptz not null,
  unique (ticket_id, message_index),
  unique (profile_id, client_message_id)
);
