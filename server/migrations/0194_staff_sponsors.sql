-- The admins who issued this member's enrolment links, and their own sponsors at that time.
-- Emptied when an independent admin vouches for the member. Existing members count as vouched for.
alter table staff_members add column sponsor_ids uuid[] not null default '{}';
