-- A term has one more row for the initial of each of the holder's terms that sort before it, so
-- that a search for several words reads only the holders who may have two of them.
alter table holder_search_terms
  add column paired_initial text collate "C" not null default '',
  drop constraint holder_search_terms_pkey;

insert into holder_search_terms (paired_initial, term, profile_id, all_terms)
select distinct left(earlier.term, 1), later.term, profile_id, later.all_terms
from holder_search_terms as earlier join holder_search_terms as later using (profile_id)
where earlier.term < later.term;

alter table holder_search_terms
  add primary key (paired_initial, term, profile_id) include (all_terms);
