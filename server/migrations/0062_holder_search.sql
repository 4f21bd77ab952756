-- One row for each word of a holder's name, their e-mail address and their phone number.
create table holder_search_terms (
  term text collate "C" not null,
  profile_id uuid not null references profiles on delete cascade,
  -- Every term of the holder, each after a space, so that one index scan tests all words.
  all_terms text collate "C" not null,
  primary key (term, profile_id) include (all_terms)
);
create index on holder_search_terms (profile_id);

-- A transaction's reference encodes the last five bytes of its id.
create index on transactions (substring(uuid_send(id) from 12));
create index on transactions using hash (external_ref) where external_ref is not null;
