create table identity_images (
  id uuid primary key,
  -- Null if the image came without a sign-in and names no holder.
  profile_id uuid references profiles,
  encrypted_jpeg bytea not null,
  created_at timestamptz not null
);
create index on identity_images (profile_id);

create table kyc_checks (
  id uuid primary key,
  profile_id uuid not null references profiles,
  passport_image_id uuid not null unique references identity_images,
  selfie_image_id uuid not null unique references identity_images,
  location_country text not null,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  reject_reason text,
  claimed_by uuid references staff_members,
  claimed_until timestamptz,
  reviewed_by uuid references staff_members,
  reviewed_at timestamptz,
  created_at timestamptz not null,
  check ((status = 'rejected') = (reject_reason is not null))
);
create index on kyc_checks (status, id);
create index on kyc_checks (profile_id, id);
create unique index kyc_checks_one_pending_per_holder on kyc_checks (profile_id)
  where status = 'pending';
