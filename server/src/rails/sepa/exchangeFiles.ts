import { emptySchema } from '@orilla/contract/common';
import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/job';
import { isOutgoingPaused } from '../../restore/pause';
import { downloadNewFiles } from './files/downloadNewFiles';
import { createBatch } from './payouts/createBatch';
import { sendBatches } from './payouts/sendBatches';

export const sendFilesJob: Job = {
  name: 'send_bank_files',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

export const fetchFilesJob: Job = {
  name: 'fetch_bank_files',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

/** A batch is created only once the bank is reachable, so payouts stay separate during an outage. */
export async function sendFiles(context: ServerContext): Promise<void> {
  const { bankServer, collectionAccount } = context.rails;
  if (
    !bankServer ||
    !collectionAccount ||
    (await isOutgoingPaused(context.database))
  ) {
    return;
  }
  await bankServer.withSession(async session => {
    await createBatch(context, collectionAccount);
    await sendBatches(context, session);
  });
}

export async function fetchFiles(context: ServerContext): Promise<void> {
  await context.rails.bankServer?.withSession(session =>
    downloadNewFiles(context, session),
  );
}
