import { emptySchema } from '@orilla/contract/common';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { enqueueJob, type Job } from '../jobs/job';
import { enforceExposureLimitsJob } from '../treasury/enforceExposureLimits';

/** A transaction that completed just before midnight may commit just after it. */
const COMMIT_MARGIN_MINUTES = 10;

export const refreshDailyVolumesJob: Job = {
  name: 'refresh_daily_volumes',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

/** Recomputes the days since the last run. Earlier days are final. */
export async function refreshDailyVolumes({
  database,
  clock,
}: ServerContext): Promise<void> {
  const { lastMeasuredAt } = await database
    .selectFrom('dailyVolumes')
    .select(({ fn }) => fn.max<Date | null>('measuredAt').as('lastMeasuredAt'))
    .executeTakeFirstOrThrow();
  const startTime = subMinutes(lastMeasuredAt ?? 0, COMMIT_MARGIN_MINUTES);
  startTime.setUTCHours(0, 0, 0, 0);

  await sql`
    insert into daily_volumes (utc_date, currency, type, transaction_count, amount, measured_at)
    select (completed_at at time zone 'UTC')::date as utc_date, currency, type,
      count(*), sum(amount), ${clock.now()}
    from transactions
    where completed_at >= ${startTime}
    group by utc_date, currency, type
    on conflict (utc_date, currency, type) do update
    set transaction_count = excluded.transaction_count, amount = excluded.amount,
      measured_at = excluded.measured_at`.execute(database);
  await enqueueJob(database, enforceExposureLimitsJob, {});
}
