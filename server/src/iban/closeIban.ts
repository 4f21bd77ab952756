import { idParamsSchema } from '@orilla/contract/common';
import type { ServerContext } from '../context';
import { enqueueJob, type Job } from '../jobs/job';
import type { Ledger } from '../ledger/withLedger';
import { requireRail } from '../rails/requireRail';

export const submitIbanClosureJob: Job<{ id: string }> = {
  name: 'submit_iban_closure',
  payloadSchema: idParamsSchema,
};

/** Closes the holder's active or requested IBAN, if there is one. */
export async function closeIban(
  { database }: Ledger,
  profileId: string,
): Promise<void> {
  const iban = await database
    .updateTable('ibans')
    .set({ status: 'closed' })
    .where('profileId', '=', profileId)
    .where('status', '<>', 'closed')
    .returning('id')
    .executeTakeFirst();
  if (iban) {
    await enqueueJob(database, submitIbanClosureJob, iban);
  }
}

export async function submitIbanClosure(
  { rails }: ServerContext,
  { id }: { id: string },
): Promise<void> {
  await requireRail(rails.ibans, 'IBANs').closeIban(id);
}
