import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { getIdleCutoff } from './refreshSession';

export const deleteExpiredCredentialsJob: Job<object> = {
  name: 'delete_expired_credentials',
  payloadSchema: z.object({}),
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
