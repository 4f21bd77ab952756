import { Decimal } from '@orilla/contract/amount';
import { emptySchema } from '@orilla/contract/common';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { listPositions } from './listPositions';

/** Enqueued after each refresh of the daily volumes, from which the exposures are read. */
export const enforceExposureLimitsJob: Job = {
  name: 'enforce_exposure_limits',
  payloadSchema: emptySchema,
};

/** Pauses the quotes that would increase an exposure over its limit, and resumes all others. */
export async function enforceExposureLimits(
  context: ServerContext,
): Promise<void> {
  const positions = await listPositions(context);
  for (const { currency, exposure, isOverLimit } of positions) {
    const increasingSide = new Decimal(exposure).gt('0') ? 'from' : 'to';
    const pausedSide = isOverLimit ? increasingSide : null;
    await context.database
      .updateTable('prices')
      .set({ pausedSide })
      .where('currency', '=', currency)
      .where('pausedSide', 'is distinct from', pausedSide)
      .execute();
  }
}
