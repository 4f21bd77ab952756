create table profiles (
  id uuid primary key,
  email text not null unique,
  full_name text not null,
  birth_date date not null,
  residence_country text not null,
  home_country text not null,
  phone text not null,
  kyc_status text not null default 'none'
    check (kyc_status in ('none', 'pending', 'approved', 'rejected')),
  kyc_reject_reason text,
  display_currency text not null default 'EUR',
  locale text not null,
  location_consent_at timestamptz,
  pin_locked_until timestamptz,
  -- While set, no money leaves any of the holder's wallets.
  locked_at timestamptz,
  deletion_requested_at timestamptz,
  -- Set from the confirmation of a deletion request to the end of its grace period.
  erasure_due_at timestamptz,
  erased_at timestamptz,
  created_at timestamptz not null
);
