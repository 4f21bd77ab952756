import { emptySchema } from '@orilla/contract/common';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { getIdleCutoff } from './refreshSession';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete_expired_credentials',
  payloadSchema: emptySchema,
  schedule: '17 * * * *',
};

export async function deleteExpiredCredentials({
  database,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  await database
    .deleteFrom('oneTimeCodes')
    .where('expiresAt', '<=', now)
    .execute();
  await database
    .deleteFrom('rateLimits')
    .where('expiresAt', '<=', now)
    .execute();
  await database
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', getIdleCutoff(now))
    .execute();
}
