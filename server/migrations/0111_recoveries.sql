create table recoveries (
  id uuid primary key,
  -- Null if no account had account_email. Such a row is deleted when it is rejected.
  profile_id uuid references profiles,
  account_email text not null,
  email text not null,
  phone text not null,
  pin_hash text not null,
  locale text not null,
  passport_image_id uuid not null unique references identity_images,
  selfie_image_id uuid not null unique references identity_images,
  status text not null
    check (status in ('pending', 'approved', 'completed', 'rejected', 'cancelled')),
  first_approver_id uuid references staff_members,
  effective_at timestamptz,
  created_at timestamptz not null,
  check (status <> 'approved' or (profile_id is not null and effective_at is not null))
);
create index on recoveries (status, id);
create index on recoveries (profile_id);
create unique index recoveries_one_approved_per_holder on recoveries (profile_id)
  where status = 'approved';
