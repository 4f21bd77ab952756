-- One row for each catalogue that was stored whole.
create table catalogue_syncs (
  version integer primary key generated always as identity,
  synced_at timestamptz not null
);

create table billers (
  id uuid primary key,
  partner_biller_id text not null unique,
  -- The index in the latest catalogue. A delisted biller has none, and stays for its receipts.
  rank integer,
  country text not null check (country in ('AR', 'PE')),
  name text not null,
  category text not null,
  region text,
  reference_label text not null,
  reference_format jsonb not null,
  amount_mode text not null check (amount_mode in ('fetched', 'entered')),
  minimum_amount numeric(14, 2) not null,
  maximum_amount numeric(14, 2) not null
);

create table carriers (
  country text not null check (country in ('AR', 'PE')),
  name text not null,
  minimum_amount numeric(14, 2) not null,
  maximum_amount numeric(14, 2) not null,
  -- The driver would parse numeric[] into floats.
  suggested_amounts text[] not null,
  primary key (country, name)
);
