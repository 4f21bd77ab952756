-- A search reads a holder's history one period at a time, newest first, and stops at a full page.
drop function build_search_terms cascade;

-- The lowest id of the period that holds a UUID v7. Five hexadecimal digits span about three days.
create function get_search_period(id uuid) returns uuid
language sql immutable
return rpad(left(id::text, 5), 32, '0')::uuid;

-- The end of a holder's id is random. A search compares the whole id as well.
create function get_search_scope(profile_id uuid, id uuid) returns text
language sql immutable
return right(profile_id::text, 12) || left(id::text, 5);

-- Each term starts with scope, so a search reads only the index entries of one holder and period.
-- A name is also indexed without its punctuation, so that "mcdonalds" finds "McDonald's".
create function build_search_terms(
  scope text, counterparty text, external_ref text, amount numeric, filter_terms text[]
) returns tsvector
language sql immutable
return array_to_tsvector(array(
  select scope || left(term, 100)
  from unnest(
    split_search_words(counterparty)
      || split_search_words(nullif(translate(counterparty, '''’.-&', ''), counterparty))
      || split_search_words(external_ref)
      || ('=' || abs(amount)::text)
      || filter_terms
  ) as term
));

-- It leaves out exchange legs, so that it adds no work to an exchange.
create index transactions_search_terms on transactions
  using gin (build_search_terms(
    get_search_scope(profile_id, id), counterparty, external_ref, amount,
    array['#' || currency, '#' || type, '#' || status]
  ))
  with (fastupdate = off)
  where type not in ('exchange_out', 'exchange_in');
