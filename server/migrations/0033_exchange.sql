create table prices (
  currency text primary key,
  -- The upper bound also excludes NaN, which sorts above every number.
  units_per_euro numeric not null check (units_per_euro > 0 and units_per_euro < 1e12),
  recorded_at timestamptz not null
);

create table price_history (
  currency text not null,
  units_per_euro numeric not null,
  recorded_at timestamptz not null,
  primary key (currency, recorded_at)
);

create table quotes (
  id uuid primary key,
  profile_id uuid not null,
  from_currency text not null,
  to_currency text not null,
  from_amount numeric(20, 8) not null,
  to_amount numeric(20, 8) not null,
  target_amount numeric(20, 8),
  rate numeric not null,
  euro_value numeric not null,
  expires_at timestamptz not null
);

create table exchanges (
  -- The id of the quote, which therefore executes at most once.
  id uuid primary key,
  profile_id uuid not null,
  from_currency text not null,
  to_currency text not null,
  from_amount numeric(20, 8) not null,
  to_amount numeric(20, 8) not null,
  rate numeric not null,
  utc_date date not null,
  -- The holder's running total in euros on utc_date, this exchange included.
  daily_volume numeric not null
);
create index on exchanges (profile_id, utc_date, daily_volume);
