create table if not exists sandbox.pinned_rates (currency text primary key);
