create table if not exists sandbox.card_purchases (
  id uuid primary key,
  card_id uuid not null,
  merchant_id text not null,
  amount text not null,
  last_event jsonb not null,
  outcome text not null
);

create index if not exists card_purchases_by_card on sandbox.card_purchases (card_id, id);
