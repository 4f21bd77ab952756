-- No column holds a card's number, CVV or PIN: only the processor has them.
create table cards (
  id uuid primary key,
  profile_id uuid not null references profiles,
  program text not null,
  status text not null check (status in ('ordered', 'shipped', 'active', 'frozen', 'cancelled')),
  is_blocked boolean not null,
  last4 text check (length(last4) = 4),
  expiry text,
  funding_wallet_id uuid not null references wallets,
  funding_currency text not null,
  delivery_address jsonb not null,
  monthly_limit numeric(14, 2),
  allows_online boolean not null,
  allows_cash boolean not null,
  allows_abroad boolean not null,
  created_at timestamptz not null,
  shipped_at timestamptz
);

create index on cards (profile_id, id);
create unique index cards_one_open_per_program on cards (profile_id, program)
  where status <> 'cancelled';
