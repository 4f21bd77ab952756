import { emptySchema } from '@orilla/contract/common';
import { subYears } from 'date-fns/subYears';
import type { ServerContext } from '../../../context';
import type { Job } from '../../../jobs/job';

export const purgeFilesJob: Job = {
  name: 'purge_bank_files',
  payloadSchema: emptySchema,
  schedule: '41 3 * * *',
};

/** Erases the content, which names people, and keeps each file's totals and result. */
export async function purgeFiles({
  database,
  clock,
  settings,
}: ServerContext): Promise<void> {
  await database
    .updateTable('bankFiles')
    .set({ content: null })
    .where('content', 'is not', null)
    .where('createdAt', '<', subYears(clock.now(), settings.RETENTION_YEARS))
    .execute();
}
