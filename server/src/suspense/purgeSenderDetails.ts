import { emptySchema } from '@orilla/contract/common';
import { subYears } from 'date-fns/subYears';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';

const PERSONAL_COLUMNS = [
  'counterparty',
  'senderAccount',
  'description',
] as const;

export const purgeSenderDetailsJob: Job = {
  name: 'purge_suspense_sender_details',
  payloadSchema: emptySchema,
  schedule: '43 3 * * *',
};

export async function purgeSenderDetails({
  database,
  clock,
  settings,
}: ServerContext): Promise<void> {
  await database
    .updateTable('suspenseItems')
    .set({ counterparty: null, senderAccount: null, description: null })
    .where('resolvedAt', '<', subYears(clock.now(), settings.RETENTION_YEARS))
    .where(({ eb, or }) =>
      or(PERSONAL_COLUMNS.map(column => eb(column, 'is not', null))),
    )
    .execute();
}
