-- Changes when the data continues from an earlier state. Restoring a dump gives the table a new
-- oid, possibly in another cluster. Point-in-time recovery and failover start a new timeline.
create function get_database_fingerprint() returns text language sql as $$
  select concat_ws(
    '/',
    (pg_control_system()).system_identifier,
    left(pg_walfile_name(pg_current_wal_lsn()), 8),
    'journal_entries'::regclass::oid
  )
$$;

-- One row for the original database, and one for each restore.
create table database_epochs (
  fingerprint text primary key,
  started_at timestamptz not null,
  -- Outgoing money is paused unless the current fingerprint has this set.
  resumed_at timestamptz
);
insert into database_epochs values (get_database_fingerprint(), now(), now());
