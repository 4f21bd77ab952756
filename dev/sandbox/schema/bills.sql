create table if not exists sandbox.service_payments (
  id uuid primary key,
  currency text not null,
  amount numeric not null,
  invoice_number text unique,
  outcome jsonb not null,
  is_settled boolean not null
);

create table if not exists sandbox.surcharged_customers (
  biller_id text not null,
  customer_ref text not null,
  primary key (biller_id, customer_ref)
);
