create table arrival_rules (
  profile_id uuid not null references profiles,
  currency text not null,
  target_currency text not null check (target_currency <> currency),
  percent smallint not null check (percent between 1 and 100),
  primary key (profile_id, currency)
);
