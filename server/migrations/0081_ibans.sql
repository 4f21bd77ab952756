create table ibans (
  id uuid primary key,
  profile_id uuid not null references profiles,
  status text not null check (status in ('requested', 'active', 'closed')),
  iban text unique,
  bic text,
  location_country text not null,
  created_at timestamptz not null,
  check (status <> 'active' or (iban is not null and bic is not null))
);
create index on ibans (profile_id, id);
create unique index ibans_one_open_per_holder on ibans (profile_id) where status <> 'closed';
