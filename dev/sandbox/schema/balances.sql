-- The outside world's own record of the operator's accounts, apart from payouts.
create table if not exists sandbox.rail_movements (
  rail text not null,
  key text not null,
  currency text not null,
  amount numeric not null,
  primary key (rail, key)
);
