create table beneficiaries (
  id uuid primary key,
  profile_id uuid not null references profiles,
  name text not null,
  kind text not null check (kind in ('iban', 'ar_cbu', 'pe_cci', 'crypto')),
  account_ref text not null,
  country text,
  network text,
  currency text not null,
  tax_id text,
  bank_name text,
  created_at timestamptz not null,
  -- A removed row stays, because the receipts of past payouts refer to it.
  removed_at timestamptz,
  check ((kind = 'crypto') = (network is not null))
);

create index beneficiaries_by_profile on beneficiaries (profile_id, id);

create unique index beneficiaries_by_account
  on beneficiaries (profile_id, account_ref, currency)
  where removed_at is null;
