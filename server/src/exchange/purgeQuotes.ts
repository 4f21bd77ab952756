import { emptySchema } from '@orilla/contract/common';
import { subHours } from 'date-fns/subHours';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';

/** Until then a late confirmation gets `quote_expired` instead of `not_found`. */
const RETENTION_HOURS = 24;

export const purgeQuotesJob: Job = {
  name: 'purge_quotes',
  payloadSchema: emptySchema,
  schedule: '17 * * * *',
};

export async function purgeQuotes({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database
    .deleteFrom('quotes')
    .where('expiresAt', '<', subHours(clock.now(), RETENTION_HOURS))
    .execute();
}
