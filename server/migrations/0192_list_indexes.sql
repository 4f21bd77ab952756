create index on plan_runs using gin (transaction_ids) with (fastupdate = off);
create index on approvals ((payload ->> 'paymentId')) where decision is null;
