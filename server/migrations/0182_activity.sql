-- The indexes here leave out exchange legs, so that they add no work to an exchange.

-- Lower-case words without accents. Stored text and search text both pass through it.
create function split_search_words(input text) returns text[]
language sql immutable
return array_remove(
  regexp_split_to_array(
    lower(regexp_replace(normalize(left(input, 400), nfd), '[\u0300-\u036f]', '', 'g')),
    '[^[:alnum:]]+'
  ),
  ''
);

-- Each term starts with the holder's id, so a search reads only that holder's index entries.
-- A name is also indexed without its punctuation, so that "mcdonalds" finds "McDonald's".
create function build_search_terms(
  profile_id uuid, counterparty text, external_ref text, amount numeric
) returns tsvector
language sql immutable
return array_to_tsvector(array(
  select profile_id::text || left(term, 100)
  from unnest(
    split_search_words(counterparty)
      || split_search_words(translate(counterparty, '''’.-&', ''))
      || split_search_words(external_ref)
      || ('=' || abs(amount)::text)
  ) as term
));

create index on transactions
  using gin (build_search_terms(profile_id, counterparty, external_ref, amount))
  with (fastupdate = off)
  where type not in ('exchange_out', 'exchange_in');

-- Monthly totals read only this index.
create index on transactions (profile_id, created_at) include (type, currency, amount)
  where status = 'completed' and type not in ('exchange_out', 'exchange_in');
