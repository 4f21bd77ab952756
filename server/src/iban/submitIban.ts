import { idParamsSchema } from '@orilla/contract/common';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { withLedger } from '../ledger/withLedger';
import { PartnerRefusal } from '../rails/partner/PartnerClient';
import { requireRail } from '../rails/requireRail';
import { settleIban } from './settleIban';

export const submitIbanJob: Job<{ id: string }> = {
  name: 'submit_iban',
  payloadSchema: idParamsSchema,
};

/** Hands a requested IBAN to the partner. Rejects during an outage, so that the job is retried. */
export async function submitIban(
  context: ServerContext,
  { id }: { id: string },
): Promise<void> {
  const request = await context.database
    .selectFrom('ibans')
    .innerJoin('profiles', 'profiles.id', 'ibans.profileId')
    .select([
      'ibans.id',
      'profileId as holderId',
      'fullName as holderName',
      'birthDate',
      'residenceCountry',
    ])
    .where('ibans.id', '=', id)
    .where('ibans.status', '=', 'requested')
    .executeTakeFirst();
  if (!request) {
    return;
  }

  try {
    await requireRail(context.rails.ibans, 'IBANs').requestIban(request);
  } catch (error) {
    if (!(error instanceof PartnerRefusal)) {
      throw error;
    }
    await withLedger(context, [request.holderId], ledger =>
      settleIban(ledger, id, { status: 'declined' }),
    );
  }
}
