-- An alert is deleted when it fires.
create table rate_alerts (
  id uuid primary key,
  profile_id uuid not null references profiles,
  base text not null,
  counter text not null,
  direction text not null check (direction in ('above', 'below')),
  target_rate numeric not null
);
create index on rate_alerts (profile_id);
create index on rate_alerts (base, counter, direction, target_rate);
