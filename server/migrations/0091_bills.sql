create table bill_payments (
  id uuid primary key references outgoing_payments,
  profile_id uuid not null references profiles,
  biller_id uuid not null references billers,
  customer_ref text not null,
  amount numeric(14, 2) not null,
  -- All three are null for an entered amount.
  invoice_number text,
  partner_invoice_id text,
  partner_invoice_expires_at timestamptz,
  -- The payment failed or was reversed, so its invoice can be paid again.
  is_voided boolean not null default false
);
create index on bill_payments (profile_id, id);
create index on bill_payments (profile_id, biller_id, customer_ref, id);
create unique index one_payment_per_invoice
  on bill_payments (biller_id, customer_ref, invoice_number)
  where not is_voided;

create table saved_bills (
  id uuid primary key,
  profile_id uuid not null references profiles,
  biller_id uuid not null references billers,
  customer_ref text not null,
  nickname text,
  unique (profile_id, biller_id, customer_ref)
);
