create table topups (
  id uuid primary key references outgoing_payments,
  profile_id uuid not null references profiles,
  country text not null,
  phone text not null,
  carrier text not null,
  amount numeric(14, 2) not null
);
create index on topups (profile_id, id);
