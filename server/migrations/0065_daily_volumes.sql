-- Totals of transactions by the day on which they completed. A job keeps them current.
create table daily_volumes (
  utc_date date not null,
  currency text not null,
  type text not null,
  transaction_count integer not null,
  amount numeric not null,
  measured_at timestamptz not null,
  primary key (utc_date, currency, type)
);
create index on transactions (completed_at) where completed_at is not null;
