create table if not exists sandbox.local_accounts (
  account_ref text primary key,
  holder_name text not null
);

create table if not exists sandbox.checkouts (
  id uuid primary key,
  account_ref text not null references sandbox.local_accounts,
  currency text not null,
  amount numeric not null,
  return_url text not null,
  result text
);
