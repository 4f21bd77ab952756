alter table beneficiaries add column nickname text;
